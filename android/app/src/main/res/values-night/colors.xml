<resources>
    <color name="patli_canvas">#100E26</color>
    <color name="patli_selected">#86C2FA</color>
</resources>
