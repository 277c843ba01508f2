<resources>
    <color name="bootsplash_background">#62c268</color>
</resources>
