<resources>
    <string name="today_widget_name">Heute</string>
    <string name="today_widget_description">Der heutige Wert und der beste Ansitz in deinem Revier.</string>
    <string name="three_day_widget_name">Drei Tage</string>
    <string name="three_day_widget_description">Werte und beste Ansitze für drei Tage. Teil von Highseat Premium.</string>
</resources>
