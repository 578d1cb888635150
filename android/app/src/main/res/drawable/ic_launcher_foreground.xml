<!-- Drawn after assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:rotation="45" android:scaleX="0.88" android:scaleY="0.88">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M53.1,23 V40.5 H49 A1.5,1.5 0 0 0 49,43.5 H53.1 V48.5 H49 A1.5,1.5 0 0 0 49,51.5 H53.1 V56.5 H49 A1.5,1.5 0 0 0 49,59.5 H53.1 V64.5 H49 A1.5,1.5 0 0 0 49,67.5 H53.1 V79 H49 Q44.5,79 44.5,74.5 V27.5 Q44.5,23 49,23 Z" />
        <path
            android:fillColor="#B2DFDB"
            android:pathData="M54.9,29 V40.5 H59 A1.5,1.5 0 0 1 59,43.5 H54.9 V48.5 H59 A1.5,1.5 0 0 1 59,51.5 H54.9 V56.5 H59 A1.5,1.5 0 0 1 59,59.5 H54.9 V64.5 H59 A1.5,1.5 0 0 1 59,67.5 H54.9 V85 H59 Q63.5,85 63.5,80.5 V33.5 Q63.5,29 59,29 Z" />
    </group>
</vector>
