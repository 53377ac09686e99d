<resources>
  <color name="page">#0D112B</color>
  <color name="accent">#B2EA47</color>
</resources>
