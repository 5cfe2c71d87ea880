<?xml version="1.0" encoding="utf-8"?>
<!-- For Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@color/logo_background"
        android:pathData="M34,12H74A22,22 0 0 1 96,34V74A22,22 0 0 1 74,96H34A22,22 0 0 1 12,74V34A22,22 0 0 1 34,12Z" />
    <path
        android:fillColor="@color/logo_foreground"
        android:fillType="evenOdd"
        android:pathData="@string/logo_path" />
</vector>
