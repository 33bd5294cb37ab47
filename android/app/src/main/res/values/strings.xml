<resources>
    <string name="app_name">Dive Log Social</string>
</resources>
