<resources>
    <string name="app_name" translatable="false">Răboj</string>
</resources>
