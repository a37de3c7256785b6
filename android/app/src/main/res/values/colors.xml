<resources>
    <color name="background">#2B2825</color>
    <color name="surface">#221F1C</color>
    <color name="text_primary">#F3EFE0</color>
    <color name="text_secondary">#B9B1A3</color>
    <color name="accent">#E8B84A</color>
    <color name="accent_tint">#29E8B84A</color>
    <color name="accent_border">#57E8B84A</color>
    <color name="ring_track">#453E35</color>
    <color name="divider">#1AF3EFE0</color>
</resources>
