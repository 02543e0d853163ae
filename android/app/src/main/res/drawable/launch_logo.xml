<?xml version="1.0" encoding="utf-8"?>
<!-- A 96 dp logo, centred on the 288 dp canvas of a splash screen icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="192"
    android:viewportHeight="192">
    <group android:translateX="64" android:translateY="64">
        <path android:pathData="M18,0H46A18,18 0 0 1 64,18V46A18,18 0 0 1 46,64H18A18,18 0 0 1 0,46V18A18,18 0 0 1 18,0Z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:type="linear"
                    android:startX="0"
                    android:startY="0"
                    android:endX="64"
                    android:endY="64"
                    android:startColor="@color/logo_gradient_start"
                    android:endColor="@color/logo_gradient_end" />
            </aapt:attr>
        </path>
        <path
            android:pathData="M39,17L32,13L15.5,22.5V41.5L32,51L48.5,41.5V31M24,29.5L32,36.5L49,20M32,36.5V51"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="4"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
