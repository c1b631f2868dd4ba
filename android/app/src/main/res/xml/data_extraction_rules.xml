<?xml version="1.0" encoding="utf-8"?>
<!--
  Android 12 and later ignore allowBackup for a transfer between devices. A copy would carry this tablet's outbox and
  reserved estimate numbers, and a session that the other tablet's keystore cannot decrypt.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
