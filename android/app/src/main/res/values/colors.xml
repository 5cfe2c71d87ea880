<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page">#FAFAFA</color>
    <color name="accent">#047857</color>
    <color name="logo_background">#34D399</color>
    <color name="logo_foreground">#064E3B</color>
</resources>
