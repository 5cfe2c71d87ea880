<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- Launchers show the central 72dp. -->
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.86" android:scaleY="0.86">
        <path
            android:fillColor="@color/logo_foreground"
            android:fillType="evenOdd"
            android:pathData="@string/logo_path" />
    </group>
</vector>
