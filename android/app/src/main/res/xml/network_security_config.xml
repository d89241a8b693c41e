<network-security-config>
    <base-config cleartextTrafficPermitted="false" />
    <!-- A station on its own access point. index.js has the same address. -->
    <domain-config cleartextTrafficPermitted="true">
        <domain includeSubdomains="false">192.168.4.1</domain>
    </domain-config>
</network-security-config>
