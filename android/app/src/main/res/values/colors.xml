<resources>
  <color name="brand">#284758</color>
  <color name="accent">#F5B73D</color>
  <color name="background">#EFF3F5</color>
  <color name="primary">#284758</color>
</resources>
