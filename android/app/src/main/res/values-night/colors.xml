<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#10141D</color>
    <color name="app_primary">#5AA7FF</color>
</resources>
