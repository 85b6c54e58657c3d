<?xml version="1.0" encoding="utf-8"?>
<!-- Logo.tsx in one colour, with wider strokes for the status bar. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="80"
    android:viewportHeight="80">
    <path android:fillColor="#FFFFFF" android:fillAlpha="0.4" android:pathData="M19,24a21,21 0 1,0 42,0a21,21 0 1,0 -42,0z" />
    <path android:fillColor="#FFFFFF" android:pathData="M28,24a12,12 0 1,0 24,0a12,12 0 1,0 -24,0z" />
    <path android:strokeColor="#FFFFFF" android:strokeWidth="7" android:strokeLineCap="round" android:pathData="M16,56q6,-6 12,0t12,0t12,0t12,0" />
    <path android:strokeColor="#FFFFFF" android:strokeWidth="7" android:strokeLineCap="round" android:pathData="M4,71q6,6 12,0t12,0t12,0t12,0t12,0t12,0" />
</vector>
