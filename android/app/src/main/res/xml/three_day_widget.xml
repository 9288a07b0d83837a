<?xml version="1.0" encoding="utf-8"?>
<!-- 30 min is the shortest update period that Android allows. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/three_day_widget_description"
    android:initialLayout="@layout/rn_widget"
    android:minHeight="110dp"
    android:minWidth="250dp"
    android:previewImage="@drawable/three_day_widget_preview"
    android:resizeMode="horizontal|vertical"
    android:targetCellHeight="2"
    android:targetCellWidth="4"
    android:updatePeriodMillis="1800000"
    android:widgetCategory="home_screen" />
