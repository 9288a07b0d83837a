<!-- The names and values are those of src/theme/colors.ts. -->
<resources>
    <color name="accent">#C4A882</color>
    <color name="background">#1A1E16</color>
</resources>
