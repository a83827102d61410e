<?xml version="1.0" encoding="utf-8"?>
<!--
  Track-player's ExoPlayer 2 has a layout of this name too, and the video view
  crashes when that one wins. This one takes the place of both.
-->
<merge xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools"
    tools:ignore="MissingClass,UnusedResources">

    <androidx.media3.ui.AspectRatioFrameLayout
        android:id="@id/exo_content_frame"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:layout_gravity="center" />

    <!-- The library insists on controls. The app draws its own, so these never show. -->
    <FrameLayout
        android:layout_width="0dp"
        android:layout_height="0dp"
        android:visibility="gone">

        <View
            android:id="@id/exo_controller_placeholder"
            android:layout_width="0dp"
            android:layout_height="0dp" />
    </FrameLayout>
</merge>
