<resources>
  <color name="background">#FBF6EE</color>
  <color name="accent">#B04506</color>
</resources>
