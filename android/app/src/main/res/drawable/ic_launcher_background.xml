<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0 0h108v108H0z">
        <aapt:attr name="android:fillColor">
            <gradient android:type="linear" android:startX="18" android:startY="18" android:endX="90" android:endY="90">
                <item android:offset="0" android:color="#FF8FA3" />
                <item android:offset="0.55" android:color="#DB4585" />
                <item android:offset="1" android:color="#8F5BD9" />
            </gradient>
        </aapt:attr>
    </path>
</vector>
