<resources>
    <color name="background">#FFF8EF</color>
    <color name="primary">#6B4F3A</color>
    <color name="ic_launcher_background">#43291A</color>
</resources>
