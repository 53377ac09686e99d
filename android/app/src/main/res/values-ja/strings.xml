<resources>
  <string name="app_name">ツウデン</string>
</resources>
