<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and older: the same rules as in data_extraction_rules.xml. -->
<full-backup-content>
  <include domain="file" path="." requireFlags="deviceToDeviceTransfer" />
  <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
  <include domain="file" path="." requireFlags="clientSideEncryption" />
  <include domain="database" path="." requireFlags="clientSideEncryption" />
</full-backup-content>
