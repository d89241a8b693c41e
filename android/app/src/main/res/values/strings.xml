<resources>
    <string name="app_name">Wattkeep</string>
</resources>
