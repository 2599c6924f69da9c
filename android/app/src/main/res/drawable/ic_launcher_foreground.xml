<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="12" android:translateY="12">
        <path android:fillColor="#FFFFFF" android:pathData="M15 10h18v3.5h-6.4c0 10 1.6 16.5 6.9 24.5h-19c5.3-8 6.9-14.5 6.9-24.5H15z" />
    </group>
</vector>
