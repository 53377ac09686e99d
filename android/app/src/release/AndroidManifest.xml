<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

  <!-- Also drops what a library from Maven asks for, which no test here can see. -->
  <uses-permission tools:node="removeAll" />
</manifest>
