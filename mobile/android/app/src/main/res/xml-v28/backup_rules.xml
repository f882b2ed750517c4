<!-- Android 9 to 11: the database when the backup is end-to-end encrypted, media in a transfer. -->
<full-backup-content>
    <include domain="database" path="stopfolio.db" requireFlags="clientSideEncryption" />
    <include domain="database" path="stopfolio.db" requireFlags="deviceToDeviceTransfer" />
    <include domain="database" path="stopfolio.db-wal" requireFlags="clientSideEncryption" />
    <include domain="database" path="stopfolio.db-wal" requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="media" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
