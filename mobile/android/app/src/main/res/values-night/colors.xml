<resources>
    <color name="background">#14171a</color>
    <color name="panel">#1b2023</color>
    <color name="text_primary">#eef1f0</color>
    <color name="text_secondary">#a8b0ad</color>
    <color name="accent">#44c391</color>
</resources>
