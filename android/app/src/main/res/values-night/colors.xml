<resources>
  <color name="background">#0D151A</color>
  <color name="primary">#9CCBE3</color>
</resources>
