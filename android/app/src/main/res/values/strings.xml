<resources>
    <string name="app_name">Stillpour</string>
</resources>
