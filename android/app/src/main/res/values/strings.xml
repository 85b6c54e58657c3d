<resources>
    <string name="app_name">Sternlight</string>
</resources>
