<resources>
  <color name="background">#120F1A</color>
  <color name="accent">#FFAD60</color>
</resources>
