<network-security-config>
    <!-- Metro and the development server use cleartext, at an address that varies. -->
    <base-config cleartextTrafficPermitted="true" />
</network-security-config>
