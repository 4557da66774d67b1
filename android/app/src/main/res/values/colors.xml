<resources>
    <color name="patli_canvas">#F7F6FB</color>
    <color name="patli_selected">#1F74C4</color>
    <color name="patli_violet">#7A3FD8</color>
</resources>
