<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="1536" android:viewportHeight="1536">
  <group android:translateX="256" android:translateY="256">
    <group android:rotation="-54" android:pivotX="512" android:pivotY="660">
      <path android:fillColor="#FFE9BE" android:fillAlpha="0.32" android:pathData="M512 290C582 371.4 582 475 512 549C442 475 442 371.4 512 290Z"/>
    </group>
    <group android:rotation="-18" android:pivotX="512" android:pivotY="660">
      <path android:fillColor="#FFE9BE" android:fillAlpha="0.32" android:pathData="M512 290C582 371.4 582 475 512 549C442 475 442 371.4 512 290Z"/>
    </group>
    <group android:rotation="18" android:pivotX="512" android:pivotY="660">
      <path android:fillColor="#FFE9BE" android:fillAlpha="0.32" android:pathData="M512 290C582 371.4 582 475 512 549C442 475 442 371.4 512 290Z"/>
    </group>
    <group android:rotation="54" android:pivotX="512" android:pivotY="660">
      <path android:fillColor="#FFE9BE" android:fillAlpha="0.32" android:pathData="M512 290C582 371.4 582 475 512 549C442 475 442 371.4 512 290Z"/>
    </group>
    <group android:rotation="-72" android:pivotX="512" android:pivotY="660">
      <path android:fillColor="#FFE9BE" android:fillAlpha="0.62" android:pathData="M512 270C600 355.8 600 465 512 543C424 465 424 355.8 512 270Z"/>
    </group>
    <group android:rotation="-36" android:pivotX="512" android:pivotY="660">
      <path android:fillColor="#FFE9BE" android:fillAlpha="0.62" android:pathData="M512 230C600 324.59 600 445 512 531C424 445 424 324.59 512 230Z"/>
    </group>
    <group android:rotation="0" android:pivotX="512" android:pivotY="660">
      <path android:fillColor="#FFE9BE" android:fillAlpha="0.62" android:pathData="M512 200C600 301.2 600 430 512 522C424 430 424 301.2 512 200Z"/>
    </group>
    <group android:rotation="36" android:pivotX="512" android:pivotY="660">
      <path android:fillColor="#FFE9BE" android:fillAlpha="0.62" android:pathData="M512 230C600 324.59 600 445 512 531C424 445 424 324.59 512 230Z"/>
    </group>
    <group android:rotation="72" android:pivotX="512" android:pivotY="660">
      <path android:fillColor="#FFE9BE" android:fillAlpha="0.62" android:pathData="M512 270C600 355.8 600 465 512 543C424 465 424 355.8 512 270Z"/>
    </group>
    <path android:fillColor="#FFF6E0" android:pathData="M322 660A190 190 0 0 1 702 660Z"/>
    <path android:strokeColor="#FFD596" android:strokeWidth="24" android:strokeLineCap="round" android:pathData="M352 722H672M412 784H612M472 846H552"/>
  </group>
</vector>
