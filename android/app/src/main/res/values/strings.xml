<resources>
    <string name="app_name">Sandglow</string>
    <string name="widget_small_label">Freshness ring</string>
    <string name="widget_small_description">How fresh things are, at a glance.</string>
    <string name="widget_medium_label">Needs you most</string>
    <string name="widget_medium_description">The ring, the box that needs you most and your days fresh.</string>
    <string name="widget_large_label">Your boxes</string>
    <string name="widget_large_description">The ring, your days fresh and up to four boxes.</string>
</resources>
