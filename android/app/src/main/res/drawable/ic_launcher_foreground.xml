<?xml version="1.0" encoding="utf-8"?>
<!-- The 64-unit logo covers the 72 dp that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="16" android:translateY="16">
        <path
            android:pathData="M39,17L32,13L15.5,22.5V41.5L32,51L48.5,41.5V31M24,29.5L32,36.5L49,20M32,36.5V51"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="4"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
