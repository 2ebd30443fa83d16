<?xml version="1.0" encoding="utf-8"?>
<!-- The tick is cut out of the sheet, so that a themed icon shows it too. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.7" android:scaleY="0.7" android:translateX="-0.7">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M36,22h26l16,16v44a4,4 0,0 1,-4 4H36a4,4 0,0 1,-4 -4V26a4,4 0,0 1,4 -4zM40.9,62.1L52.1,73.4L70.2,53L65.8,49L51.9,64.6L45.1,57.9z" />
    </group>
</vector>
