<?xml version="1.0" encoding="utf-8"?>
<!-- assets/icon/logo.svg, scaled to the safe zone of the adaptive icon and the launch screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:pivotX="54"
        android:pivotY="54"
        android:scaleX="0.84"
        android:scaleY="0.84">
        <group
            android:pivotX="24"
            android:pivotY="24"
            android:rotation="45"
            android:translateX="38.9"
            android:translateY="21.7">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M17.9 4.6h12.2a0.9 0.9 0 0 1 0 1.8H17.9a0.9 0.9 0 0 1 0 -1.8z" />
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M24 3c1 1 1.5 2.4 1.6 4.2 1.2 0.7 1.8 2.4 1.8 5v1.6l16.2 1.1c1.5 0.1 2.4 1.3 2.4 3s-0.9 2.9 -2.4 3.1l-16.5 1.9 -1.5 14.1 6.4 1.4c0.8 0.2 1.2 0.8 1.2 1.7s-0.5 1.6 -1.4 1.6l-6.8 0.3 -1 3 -1 -3 -6.8 -0.3c-0.9 0 -1.4 -0.7 -1.4 -1.6s0.4 -1.5 1.2 -1.7l6.4 -1.4 -1.5 -14.1 -16.5 -1.9C2.9 20.8 2 19.6 2 17.9s0.9 -2.9 2.4 -3l16.2 -1.1v-1.6c0 -2.6 0.6 -4.3 1.8 -5C22.5 5.4 23 4 24 3z" />
        </group>
        <path
            android:pathData="M29 64v15M33.6 64v15M38.2 64v15M42.8 64v15M25.8 76.8Q37.8 73 46.1 64.3"
            android:strokeColor="#FF8A3D"
            android:strokeLineCap="round"
            android:strokeWidth="2.5" />
    </group>
</vector>
