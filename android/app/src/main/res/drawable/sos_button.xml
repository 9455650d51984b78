<ripple xmlns:android="http://schemas.android.com/apk/res/android" android:color="@color/sos">
    <item>
        <shape>
            <corners android:radius="16dp" />
            <solid android:color="@android:color/white" />
        </shape>
    </item>
</ripple>
