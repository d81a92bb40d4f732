<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <!-- Scaled to fit the 66 dp circle that every launcher mask shows. -->
  <group android:pivotX="54" android:pivotY="54" android:scaleX="0.76" android:scaleY="0.76">
    <path android:fillColor="#FFFFFF" android:pathData="@string/logo_envelope_path" />
    <path android:fillColor="@color/accent" android:pathData="@string/logo_bell_path" />
  </group>
</vector>
