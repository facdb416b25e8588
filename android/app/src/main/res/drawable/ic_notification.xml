<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="24dp" android:height="24dp" android:viewportWidth="820" android:viewportHeight="820">
  <group android:translateX="-102" android:translateY="-120">
    <group android:rotation="-72" android:pivotX="512" android:pivotY="660">
      <path android:fillColor="#FFFFFF" android:pathData="M512 270C600 355.8 600 465 512 543C424 465 424 355.8 512 270Z"/>
    </group>
    <group android:rotation="-36" android:pivotX="512" android:pivotY="660">
      <path android:fillColor="#FFFFFF" android:pathData="M512 230C600 324.59 600 445 512 531C424 445 424 324.59 512 230Z"/>
    </group>
    <group android:rotation="0" android:pivotX="512" android:pivotY="660">
      <path android:fillColor="#FFFFFF" android:pathData="M512 200C600 301.2 600 430 512 522C424 430 424 301.2 512 200Z"/>
    </group>
    <group android:rotation="36" android:pivotX="512" android:pivotY="660">
      <path android:fillColor="#FFFFFF" android:pathData="M512 230C600 324.59 600 445 512 531C424 445 424 324.59 512 230Z"/>
    </group>
    <group android:rotation="72" android:pivotX="512" android:pivotY="660">
      <path android:fillColor="#FFFFFF" android:pathData="M512 270C600 355.8 600 465 512 543C424 465 424 355.8 512 270Z"/>
    </group>
    <path android:fillColor="#FFFFFF" android:pathData="M322 660A190 190 0 0 1 702 660Z"/>
    <path android:strokeColor="#FFFFFF" android:strokeWidth="52" android:strokeLineCap="round" android:pathData="M312 740H712M412 836H612"/>
  </group>
</vector>
