<resources>
    <style name="AppTheme.Launch">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_logo</item>
        <item name="android:windowSplashScreenBackground">@color/backdrop</item>
    </style>
</resources>
