<resources>
    <string name="app_name">Fieldtally</string>
</resources>
