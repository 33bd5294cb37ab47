<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/sky" />
    <item
      android:drawable="@mipmap/ic_launcher_foreground"
      android:gravity="center"
      android:width="180dp"
      android:height="180dp" />
</layer-list>
