<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:pivotX="24"
        android:pivotY="24"
        android:rotation="45"
        android:scaleX="1.15"
        android:scaleY="1.15"
        android:translateX="30.6"
        android:translateY="29.4">
        <path android:fillColor="#FFFFFF" android:pathData="M14 24C14 14 18 6.5 24 1c6 5.5 10 13 10 23z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.7" android:pathData="M14 26.5h20V35a10 10 0 0 1 -20 0z" />
    </group>
</vector>
