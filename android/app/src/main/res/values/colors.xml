<!-- These repeat src/theme/tokens.ts. -->
<resources>
    <color name="primary">#526674</color>
    <color name="background">#F8F9FA</color>
</resources>
