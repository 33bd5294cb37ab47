<?xml version="1.0" encoding="utf-8"?>
<!-- Since Android 12, allowBackup no longer covers a transfer to a new phone, where the
     copied session could not be decrypted. The logbook arrives there through sync. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
