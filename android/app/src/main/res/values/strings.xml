<resources>
    <string name="app_name" translatable="false">Highseat</string>
    <string name="today_widget_name">Today</string>
    <string name="today_widget_description">Today’s score and the best sit on your hunting ground.</string>
    <string name="three_day_widget_name">Three days</string>
    <string name="three_day_widget_description">Scores and best sits for three days. Part of Highseat Premium.</string>
</resources>
