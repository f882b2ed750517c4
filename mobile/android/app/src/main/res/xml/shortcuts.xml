<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <capability android:name="actions.intent.OPEN_APP_FEATURE">
        <shortcut-fulfillment>
            <parameter android:name="feature" />
        </shortcut-fulfillment>
        <intent
            android:action="android.intent.action.MAIN"
            android:targetClass="app.stopfolio.MainActivity"
            android:targetPackage="app.stopfolio" />
    </capability>

    <shortcut
        android:icon="@mipmap/ic_launcher"
        android:shortcutId="next_trip"
        android:shortcutLongLabel="@string/next_trip_shortcut"
        android:shortcutShortLabel="@string/next_trip">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="stopfolio://shortcuts/next-trip"
            android:targetClass="app.stopfolio.MainActivity"
            android:targetPackage="app.stopfolio" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@array/next_trip_synonyms" />
        </capability-binding>
    </shortcut>

    <shortcut
        android:icon="@mipmap/ic_launcher"
        android:shortcutId="packing"
        android:shortcutLongLabel="@string/packing_shortcut"
        android:shortcutShortLabel="@string/packing">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="stopfolio://shortcuts/packing"
            android:targetClass="app.stopfolio.MainActivity"
            android:targetPackage="app.stopfolio" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@array/packing_synonyms" />
        </capability-binding>
    </shortcut>
</shortcuts>
