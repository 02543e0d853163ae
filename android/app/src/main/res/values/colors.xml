<?xml version="1.0" encoding="utf-8"?>
<!-- These values mirror src/theme/colors.js. -->
<resources>
    <color name="app_background">#F6F7FC</color>
    <color name="app_primary">#0066E0</color>
    <color name="logo_gradient_start">#006EF0</color>
    <color name="logo_gradient_end">#0048BA</color>
</resources>
