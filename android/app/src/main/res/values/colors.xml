<resources>
    <color name="green">#2E7D32</color>
    <color name="green_deep">#135719</color>
</resources>
