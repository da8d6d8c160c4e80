<resources>
    <string name="app_name">Wingtally</string>
</resources>
