<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape android:shape="oval"><solid android:color="@color/sos_ring" /></shape>
    </item>
    <item android:width="168dp" android:height="168dp" android:gravity="center">
        <shape android:shape="oval"><solid android:color="@color/sos_ring" /></shape>
    </item>
    <item android:width="120dp" android:height="120dp" android:gravity="center">
        <shape android:shape="oval"><solid android:color="@android:color/white" /></shape>
    </item>
</layer-list>
