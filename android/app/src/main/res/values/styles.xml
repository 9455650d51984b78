<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Tints the text cursor and the date and time dialogs. -->
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:windowBackground">@color/backdrop</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
    </style>

    <style name="AppTheme.Launch">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>

    <style name="SosTheme" parent="android:Theme.Material.NoActionBar">
        <item name="android:navigationBarColor">@color/sos</item>
        <item name="android:statusBarColor">@color/sos</item>
        <item name="android:windowBackground">@color/sos</item>
    </style>
</resources>
