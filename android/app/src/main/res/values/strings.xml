<resources>
    <string name="app_name">Pipit</string>
    <string name="sos_badge">SOS</string>
    <string name="sos_open">See location and call</string>
</resources>
