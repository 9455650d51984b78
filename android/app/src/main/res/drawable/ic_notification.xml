<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group android:scaleX="0.185" android:scaleY="0.185" android:translateX="1.46" android:translateY="2.38">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M50 4c-3-5-1-10 3-11 0 4 2 6 4 8 1-4 5-6 9-5-3 3-4 6-4 10z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M50 112C41 97 10 78 10 44a40 42 0 0 1 80 0c0 34-31 53-40 68zM23.5 43.9L58.4 52.6C55.3 65.2 45.3 72.0 35.6 69.6C25.9 67.2 20.3 56.5 23.5 43.9zM62.5 33a5.5 5.5 0 1 0 11 0a5.5 5.5 0 1 0 -11 0z" />
        <path
            android:fillColor="#FFFFFF"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="3"
            android:pathData="M86 33l19 9-17 10z" />
    </group>
</vector>
