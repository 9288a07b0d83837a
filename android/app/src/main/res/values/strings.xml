<resources>
    <string name="app_name">Highseat</string>
</resources>
