<?xml version="1.0" encoding="utf-8"?>
<!--
  Documents (files) and settings (a database) go to a new phone, and into a cloud backup only if that
  is encrypted end to end. Keychain entries stay: no other device could decrypt them.
-->
<data-extraction-rules>
  <cloud-backup disableIfNoEncryptionCapabilities="true">
    <include domain="file" path="." />
    <include domain="database" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="." />
    <include domain="database" path="." />
  </device-transfer>
</data-extraction-rules>
