<resources>
  <color name="navy">#1A2151</color>
  <color name="page">#F8F9FC</color>
  <color name="accent">#4A6B12</color>
</resources>
