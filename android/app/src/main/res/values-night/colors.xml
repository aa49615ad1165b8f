<resources>
    <color name="accent">#F2A154</color>
    <color name="window_background">#0F172A</color>
</resources>
