<resources>
    <!-- From Android 12 the system draws the splash: the app's icon on this colour. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/footround_night</item>
    </style>
</resources>
