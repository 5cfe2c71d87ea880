<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later mask this 288dp icon to a circle of 192dp. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="252"
    android:viewportHeight="252">
    <group android:translateX="72" android:translateY="72">
        <path
            android:fillColor="@color/logo_background"
            android:pathData="M34,12H74A22,22 0 0 1 96,34V74A22,22 0 0 1 74,96H34A22,22 0 0 1 12,74V34A22,22 0 0 1 34,12Z" />
        <path
            android:fillColor="@color/logo_foreground"
            android:fillType="evenOdd"
            android:pathData="@string/logo_path" />
    </group>
</vector>
