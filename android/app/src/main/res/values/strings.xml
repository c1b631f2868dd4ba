<resources>
    <string name="app_name">Sightglass</string>
</resources>
