<?xml version="1.0" encoding="utf-8"?>
<!-- Replaced for the same reason as exo_player_view.xml. -->
<merge xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools"
    tools:ignore="MissingClass,UnusedResources">

    <androidx.media3.ui.DefaultTimeBar
        android:id="@id/exo_progress"
        android:layout_width="0dp"
        android:layout_height="0dp" />
</merge>
