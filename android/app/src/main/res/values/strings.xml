<resources>
    <string name="app_name">PureThird</string>
</resources>
