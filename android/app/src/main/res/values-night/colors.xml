<resources>
    <color name="screen_background">#111827</color>
</resources>
