<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="66"
  android:viewportHeight="66">
  <group android:translateX="-21" android:translateY="-20">
    <path android:fillColor="#FFFFFF" android:pathData="@string/logo_envelope_path" />
    <path android:fillColor="#FFFFFF" android:pathData="@string/logo_bell_path" />
  </group>
</vector>
