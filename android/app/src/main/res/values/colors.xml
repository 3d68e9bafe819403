<resources>
    <!-- As in src/styles/theme.js. -->
    <color name="footround_primary">#4f46e5</color>
    <color name="footround_night">#0f172a</color>
</resources>
