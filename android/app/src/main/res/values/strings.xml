<resources>
    <string name="app_name">Patli</string>
</resources>
