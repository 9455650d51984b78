<resources>
    <color name="backdrop">#171321</color>
    <color name="accent">#FF8FB8</color>
</resources>
