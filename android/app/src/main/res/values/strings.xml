<resources>
    <string name="app_name">Deskbell</string>
</resources>
