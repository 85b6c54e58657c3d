<?xml version="1.0" encoding="utf-8"?>
<!-- Matches the Android 12 splash screen, which draws the icon's foreground at 288 dp. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/brand" />
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>
