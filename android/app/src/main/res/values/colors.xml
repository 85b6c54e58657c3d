<?xml version="1.0" encoding="utf-8"?>
<!-- The values of src/theme/colors.ts. -->
<resources>
    <color name="brand">#1E3A8A</color>
    <color name="primary">#2563EB</color>
</resources>
