<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Fieldtally</string>
    <!-- The pin of artwork/app-icon.svg, in a 108 by 108 viewport. -->
    <string name="logo_path" translatable="false">M54,27C43.5,27 35,35.5 35,46C35,57.6 46.4,72.6 51.7,78.9C52.9,80.35 55.1,80.35 56.3,78.9C61.6,72.6 73,57.6 73,46C73,35.5 64.5,27 54,27ZM43.53,48.47A2.5,2.5 0 0 1 47.07,44.93L51.3,49.16L60.73,39.73A2.5,2.5 0 0 1 64.27,43.27L53.07,54.47A2.5,2.5 0 0 1 49.53,54.47Z</string>
</resources>
