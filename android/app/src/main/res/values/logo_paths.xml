<!-- The shapes of src/assets/icon.svg, with its background cut out of them. -->
<resources>
  <string name="logo_envelope_path" translatable="false">M32,38 H58.03 A16,16 0 0 0 78,54.49 V70 A8,8 0 0 1 70,78 H32 A8,8 0 0 1 24,70 V46 A8,8 0 0 1 32,38 Z M29.78,48.59 L46.18,61.19 A8,8 0 0 0 55.82,61.19 L62.72,55.93 A2,2 0 0 0 60.28,52.75 L53.38,58.01 A4,4 0 0 1 48.62,58.01 L32.22,45.41 A2,2 0 0 0 29.78,48.59 Z</string>
  <string name="logo_bell_path" translatable="false">M74,27.5 A1.8,1.8 0 0 1 75.8,29.3 V29.9 A7.6,7.6 0 0 1 81.6,37.3 V41.5 L83.6,44.1 A1.2,1.2 0 0 1 82.6,46 H65.4 A1.2,1.2 0 0 1 64.4,44.1 L66.4,41.5 V37.3 A7.6,7.6 0 0 1 72.2,29.9 V29.3 A1.8,1.8 0 0 1 74,27.5 Z M71,47.6 H77 A3,3 0 0 1 71,47.6 Z</string>
</resources>
