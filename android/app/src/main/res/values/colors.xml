<resources>
    <color name="sky">#3fb9f2</color>
    <color name="page">#ffffff</color>
    <color name="accent">#0a74a8</color>
</resources>
