<resources>
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@mipmap/launch_logo</item>
        <item name="android:windowSplashScreenBackground">@color/screen_background</item>
    </style>
</resources>
