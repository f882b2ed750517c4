<resources>
    <string name="app_name">Stopfolio</string>

    <string name="next_trip">Next trip</string>
    <string name="next_trip_shortcut">Show my next trip</string>
    <string-array name="next_trip_synonyms">
        <item>next trip</item>
        <item>my next trip</item>
    </string-array>
    <string name="packing">Packing</string>
    <string name="packing_shortcut">Check packing progress</string>
    <string-array name="packing_synonyms">
        <item>packing progress</item>
        <item>packing list</item>
    </string-array>

    <string name="widget_description">Days to go, packing progress and your next booking</string>
    <string name="widget_locked">Widgets come with Stopfolio Pro. Tap to see more.</string>
    <string name="widget_no_trip">No upcoming trips. Tap to plan one.</string>
    <plurals name="days_to_go">
        <item quantity="one">%d day to go</item>
        <item quantity="other">%d days to go</item>
    </plurals>
    <string name="trip_day">Day %1$d of %2$d</string>
    <string name="packing_count">%1$d of %2$d packed</string>
    <string name="packing_empty">No items to pack</string>
</resources>
