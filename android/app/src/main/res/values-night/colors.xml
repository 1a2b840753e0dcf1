<resources>
    <color name="background">#1C1712</color>
    <color name="primary">#E2BC9B</color>
</resources>
