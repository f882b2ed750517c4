<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/trip"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:baselineAligned="false"
    android:orientation="horizontal"
    android:padding="16dp">

    <LinearLayout style="@style/WidgetColumn" android:layout_width="0dp" android:layout_marginEnd="12dp">
        <TextView android:id="@+id/trip_name" style="@style/WidgetTitle" />
        <TextView
            android:id="@+id/countdown"
            style="@style/WidgetTitle"
            android:maxLines="2"
            android:textColor="@color/accent"
            android:textSize="20sp" />
        <TextView android:id="@+id/trip_dates" style="@style/WidgetText" />
    </LinearLayout>

    <LinearLayout style="@style/WidgetColumn" android:layout_width="0dp">
        <LinearLayout android:id="@+id/card" style="@style/WidgetColumn" android:layout_height="0dp">
            <TextView android:id="@+id/card_title" style="@style/WidgetTitle" />
            <TextView android:id="@+id/card_caption" style="@style/WidgetText" android:maxLines="2" />
        </LinearLayout>
        <LinearLayout android:id="@+id/packing" style="@style/WidgetColumn" android:layout_height="0dp">
            <TextView android:id="@+id/packing_text" style="@style/WidgetText" />
            <ProgressBar
                android:id="@+id/packing_bar"
                style="@android:style/Widget.Material.ProgressBar.Horizontal"
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:progressTint="@color/accent" />
        </LinearLayout>
    </LinearLayout>
</LinearLayout>
