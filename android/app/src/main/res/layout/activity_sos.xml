<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:fillViewport="true"
    android:fitsSystemWindows="true">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:gravity="center_horizontal"
        android:orientation="vertical"
        android:padding="20dp">

        <Space
            android:layout_width="0dp"
            android:layout_height="0dp"
            android:layout_weight="1" />

        <TextView
            android:layout_width="216dp"
            android:layout_height="216dp"
            android:background="@drawable/sos_badge"
            android:gravity="center"
            android:importantForAccessibility="no"
            android:text="@string/sos_badge"
            android:textColor="@color/sos"
            android:textSize="36dp"
            android:textStyle="bold" />

        <TextView
            android:id="@+id/sos_title"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginTop="32dp"
            android:gravity="center"
            android:textColor="@android:color/white"
            android:textSize="30sp"
            android:textStyle="bold" />

        <TextView
            android:id="@+id/sos_body"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginTop="8dp"
            android:layout_marginBottom="32dp"
            android:gravity="center"
            android:textColor="@android:color/white"
            android:textSize="18sp" />

        <Space
            android:layout_width="0dp"
            android:layout_height="0dp"
            android:layout_weight="1" />

        <Button
            android:id="@+id/sos_open"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:background="@drawable/sos_button"
            android:minHeight="54dp"
            android:text="@string/sos_open"
            android:textAllCaps="false"
            android:textColor="@color/sos"
            android:textSize="18sp" />
    </LinearLayout>
</ScrollView>
