<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.5"
        android:scaleY="0.5"
        android:translateX="30"
        android:translateY="31">
        <path
            android:fillColor="#34D399"
            android:fillType="evenOdd"
            android:pathData="@string/logo_path" />
    </group>
</vector>
