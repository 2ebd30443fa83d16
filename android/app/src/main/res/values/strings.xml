<resources>
    <string name="app_name">ExecDocs</string>
</resources>
