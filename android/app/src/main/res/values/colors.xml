<resources>
    <color name="bootsplash_background">#0a0e1a</color>
    <color name="accent">#059669</color>
</resources>
