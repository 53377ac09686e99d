<resources>
  <string name="app_name">Tsuden</string>
</resources>
