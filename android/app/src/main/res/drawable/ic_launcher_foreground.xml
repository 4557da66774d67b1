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
        <path android:fillColor="#FFFFFF" android:pathData="M14 24C11.5 14.5 17 6.5 24 1c7 5.5 12.5 13.5 10 23H24.9V21.4L30 15.4L24.7 19.1L24 7.5L23.5 14.7L19.2 11.7L23.4 16.9L23.1 24z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.7" android:pathData="M14 26.5h20V35a10 10 0 0 1 -20 0z" />
    </group>
</vector>
