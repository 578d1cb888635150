<resources>
    <color name="page">#111827</color>
    <color name="primary">#4DB6AC</color>
</resources>
