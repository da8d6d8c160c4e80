<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="launch_background">#10395E</color>
    <color name="primary">#145A96</color>
    <color name="window_background">#F3F6FA</color>
</resources>
