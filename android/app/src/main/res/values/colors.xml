<resources>
    <color name="bootsplash_background">#17603f</color>
</resources>
