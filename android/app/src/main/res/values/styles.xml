<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="BaseAppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@drawable/launch_background</item>
        <item name="colorPrimaryDark">@color/brand</item>
        <!-- Text cursors, and the date and time dialogs. -->
        <item name="colorAccent">@color/primary</item>
        <!-- Text fields draw their own border. -->
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="AppTheme" parent="BaseAppTheme" />
</resources>
