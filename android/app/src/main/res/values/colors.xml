<resources>
    <color name="icon_ground">#007A3A</color>
    <color name="brand">#007A3A</color>
    <color name="page">#FFFFFF</color>
</resources>
