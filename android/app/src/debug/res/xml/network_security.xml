<?xml version="1.0" encoding="utf-8"?>
<!-- Metro serves the bundle over plain HTTP, from any address. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true" />
</network-security-config>
