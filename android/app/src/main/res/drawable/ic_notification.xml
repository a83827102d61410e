<?xml version="1.0" encoding="utf-8"?>
<!-- Made by scripts/buildIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="512"
    android:viewportHeight="512">
    <group
        android:pivotX="256"
        android:pivotY="256"
        android:scaleX="1.25"
        android:scaleY="1.25">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M263 58 A31 31 0 1 0 286 96 A23.5 23.5 0 1 1 263 58 Z M252 117 H260 L262 139 H250 Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M256 133 Q282 172 320 196 L316 204 H196 L192 196 Q230 172 256 133 Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M211 215 H301 Q330 243 368 260 L364 269 H148 L144 260 Q182 243 211 215 Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M168 280 H344 Q376 308 418 324 L414 334 H98 L94 324 Q136 308 168 280 Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M128 345 H384 V424 H366 V394 Q366 378 340 365 Q314 378 314 394 V424 H290 V392 Q290 372 256 356 Q222 372 222 392 V424 H198 V394 Q198 378 172 365 Q146 378 146 394 V424 H128 Z" />
    </group>
</vector>
