<resources>
    <string name="app_name">Pinard</string>
</resources>
