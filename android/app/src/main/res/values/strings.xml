<resources>
  <string name="app_name">Postbell</string>
</resources>
