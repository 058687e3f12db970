<resources>
    <string name="app_name">Pegboard</string>
</resources>
