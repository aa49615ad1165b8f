<resources>
    <color name="accent">#10375C</color>
    <color name="bootsplash_background">#10375C</color>
    <color name="ic_launcher_background">#F2A154</color>
    <color name="window_background">#F7F9FC</color>
</resources>
