<resources>
    <color name="backdrop">#FFFBFC</color>
    <color name="accent">#C72F73</color>
    <color name="sos">#C81E1E</color>
    <color name="sos_ring">#26FFFFFF</color>
</resources>
