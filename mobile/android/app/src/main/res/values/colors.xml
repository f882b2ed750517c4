<resources>
    <color name="background">#eef2f0</color>
    <color name="panel">#ffffff</color>
    <color name="text_primary">#18211d</color>
    <color name="text_secondary">#59635e</color>
    <color name="accent">#0a8058</color>
    <color name="icon_background">#0c9466</color>
</resources>
