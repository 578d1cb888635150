<resources>
    <color name="brand">#00796B</color>
    <color name="page">#F9FAFB</color>
    <color name="primary">#00796B</color>
</resources>
