<resources>
    <color name="background">#0D1717</color>
    <color name="primary">#5CC8C9</color>
</resources>
