<resources>
    <color name="page">#090909</color>
    <color name="accent">@color/sky</color>
</resources>
