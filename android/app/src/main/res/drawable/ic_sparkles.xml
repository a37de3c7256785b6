<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12,2.5 L14.3,9.7 L21.5,12 L14.3,14.3 L12,21.5 L9.7,14.3 L2.5,12 L9.7,9.7 Z M20,2 V6 M18,4 H22 M4,18.5 V21.5 M2.5,20 H5.5"
        android:strokeColor="@color/accent"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
