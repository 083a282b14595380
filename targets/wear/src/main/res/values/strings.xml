<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Nordet</string>
    <string name="complication_temperature">Temperature</string>
    <string name="complication_aqhi">Air quality (AQHI)</string>
    <string name="complication_alerts">Alerts</string>
    <string name="complication_storm">Storm (Pro)</string>
</resources>
