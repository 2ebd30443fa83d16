<resources>
    <color name="brand">#00C75F</color>
    <color name="page">#111827</color>
</resources>
