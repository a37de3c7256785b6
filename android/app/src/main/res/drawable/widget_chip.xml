<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/accent_tint" />
    <stroke android:width="1dp" android:color="@color/accent_border" />
    <corners android:radius="100dp" />
</shape>
