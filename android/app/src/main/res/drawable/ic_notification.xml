<!-- The status bar uses only this icon's alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="76"
    android:viewportHeight="76">
    <group android:translateX="-12" android:translateY="-10">
        <path
            android:fillColor="#06210C"
            android:pathData="M44.5,21h11a3.5,3.5 0,0 1,0 7h-2v7h-7v-7h-2a3.5,3.5 0,0 1,0 -7zM20.5,66h59a4.5,4.5 0,0 1,0 9h-59a4.5,4.5 0,0 1,0 -9z" />
        <path
            android:fillColor="#06210C"
            android:fillType="evenOdd"
            android:pathData="M22,62a28,28 0,0 1,56 0zM39.3,51.8l8.3,7.7l13.7,-13.7l-3.6,-3.6l-10.3,10.3l-4.7,-4.3z" />
    </group>
</vector>
