<resources>
    <string name="app_name">Lotwise</string>
</resources>
