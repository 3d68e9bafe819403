<resources>
    <!-- The app has one look, so its pickers and dialogs stay light in dark mode. -->
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorPrimary">@color/footround_primary</item>
        <item name="colorAccent">@color/footround_primary</item>
        <!-- Seen only between the splash and the first screen. -->
        <item name="android:windowBackground">@color/footround_night</item>
        <item name="android:forceDarkAllowed">false</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/footround_night</item>
    </style>
</resources>
