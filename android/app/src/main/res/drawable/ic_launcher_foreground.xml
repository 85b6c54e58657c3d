<?xml version="1.0" encoding="utf-8"?>
<!-- The shapes of Logo.tsx, inside the adaptive icon's 66 dp safe circle. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.64" android:scaleY="0.64" android:translateX="28.4" android:translateY="27.5">
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.12" android:pathData="M17,24a23,23 0 1,0 46,0a23,23 0 1,0 -46,0z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.24" android:pathData="M25,24a15,15 0 1,0 30,0a15,15 0 1,0 -30,0z" />
        <path android:fillColor="#FFFFFF" android:pathData="M31.5,24a8.5,8.5 0 1,0 17,0a8.5,8.5 0 1,0 -17,0z" />
        <path android:strokeColor="#BFDBFE" android:strokeWidth="4" android:strokeLineCap="round" android:pathData="M16,58q6,-6 12,0t12,0t12,0t12,0" />
        <path android:strokeColor="#60A5FA" android:strokeWidth="4" android:strokeLineCap="round" android:pathData="M4,71q6,6 12,0t12,0t12,0t12,0t12,0t12,0" />
    </group>
</vector>
