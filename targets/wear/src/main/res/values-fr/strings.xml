<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="complication_temperature">Température</string>
    <string name="complication_aqhi">Cote air santé</string>
    <string name="complication_alerts">Alertes</string>
    <string name="complication_storm">Orage (Pro)</string>
</resources>
