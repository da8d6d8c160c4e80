<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="primary">#93C6F7</color>
    <color name="window_background">#0B1219</color>
</resources>
