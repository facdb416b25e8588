<resources>
  <string name="app_name">Udaya</string>
</resources>