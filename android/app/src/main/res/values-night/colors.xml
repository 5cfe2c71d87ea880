<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page">#0A0E1A</color>
    <color name="accent">#34D399</color>
</resources>
