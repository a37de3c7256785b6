<resources>
    <string name="app_name">Sandglow</string>
</resources>
