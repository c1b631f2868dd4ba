<resources>
    <color name="icon_background">#189586</color>
    <color name="screen_background">#F9FAFB</color>
</resources>
