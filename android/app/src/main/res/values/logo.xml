<resources>
    <!-- The path of assets/logo.svg, in a 96 by 96 viewport. -->
    <string name="logo_path" translatable="false">M18 6h8a4 4 0 0 1 4 4v8a2 2 0 0 0 2 2h6a2 2 0 0 0 2-2v-8a4 4 0 0 1 4-4h8a4 4 0 0 1 4 4v8a2 2 0 0 0 2 2h6a2 2 0 0 0 2-2v-8a4 4 0 0 1 4-4h8a4 4 0 0 1 4 4v44c0 18-13 31-34 38c-21-7-34-20-34-38v-44a4 4 0 0 1 4-4zM52.5 30.5l-19.5 25a1.5 1.5 0 0 0 1.2 2.5h10.3l-3.3 17.5c-0.2 1.3 1.4 2 2.3 1l19.5-25a1.5 1.5 0 0 0-1.2-2.5h-10.3l3.3-17.5c0.2-1.3-1.4-2-2.3-1z</string>
</resources>
