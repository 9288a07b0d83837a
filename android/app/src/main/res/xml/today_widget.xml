<?xml version="1.0" encoding="utf-8"?>
<!-- 30 min is the shortest update period that Android allows. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/today_widget_description"
    android:initialLayout="@layout/rn_widget"
    android:minHeight="110dp"
    android:minWidth="110dp"
    android:previewImage="@drawable/today_widget_preview"
    android:resizeMode="horizontal|vertical"
    android:targetCellHeight="2"
    android:targetCellWidth="2"
    android:updatePeriodMillis="1800000"
    android:widgetCategory="home_screen" />
