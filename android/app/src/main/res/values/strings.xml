<resources>
    <string name="app_name">Footround</string>
</resources>
