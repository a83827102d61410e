<resources>
    <string name="app_name">Serambi</string>
</resources>
