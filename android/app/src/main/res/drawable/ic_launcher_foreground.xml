<?xml version="1.0" encoding="utf-8"?>
<!-- The monogram of assets/icon.svg, scaled into the adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="23" android:translateY="24">
        <path
            android:fillColor="#10375C"
            android:fillType="evenOdd"
            android:pathData="M28 18h2v60h-2a6 6 0 0 1-6-6V24a6 6 0 0 1 6-6z" />
        <path
            android:fillColor="#10375C"
            android:fillType="evenOdd"
            android:pathData="M33 18h35a6 6 0 0 1 6 6v48a6 6 0 0 1-6 6H33zM41.5 33v30h7V50.5L58.5 63H67L54.5 48l12-15H58l-9.5 12.5V33z" />
    </group>
</vector>
