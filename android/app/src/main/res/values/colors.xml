<resources>
    <color name="brand_background">#000000</color>
</resources>
