<resources>
    <string name="app_name">Kaambahi</string>
</resources>
