<vector xmlns:android="http://schemas.android.com/apk/res/android" xmlns:aapt="http://schemas.android.com/aapt" android:width="108dp" android:height="108dp" android:viewportWidth="1536" android:viewportHeight="1536">
  <group android:translateX="256" android:translateY="256">
    <path android:pathData="M-256 -256H1280V662H-256Z">
      <aapt:attr name="android:fillColor">
        <gradient android:type="linear" android:startX="0" android:startY="0" android:endX="0" android:endY="662" android:startColor="#5A2F70" android:centerColor="#D2563F" android:endColor="#FFA53F"/>
      </aapt:attr>
    </path>
    <path android:fillColor="#2B1838" android:pathData="M-256 660H1280V1280H-256Z"/>
  </group>
</vector>
