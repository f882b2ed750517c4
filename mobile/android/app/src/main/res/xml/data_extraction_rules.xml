<!-- Android 12 and later. Whatever is not included stays out: tokens, sync cursor, map snapshots. -->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="database" path="stopfolio.db" />
        <include domain="database" path="stopfolio.db-wal" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="stopfolio.db" />
        <include domain="database" path="stopfolio.db-wal" />
        <include domain="file" path="media" />
    </device-transfer>
</data-extraction-rules>
