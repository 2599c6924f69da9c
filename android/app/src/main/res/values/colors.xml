<resources>
    <color name="background">#E4F1EF</color>
    <color name="primary">#1A787A</color>
    <color name="icon_background">#1A787A</color>
</resources>
