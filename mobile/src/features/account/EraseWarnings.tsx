import { listScans, SCAN_KEY_PREFIX } from '@stopfolio/core/extraction/receipts/scans/receiptScans';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useSyncBacklog } from './useAccount';

export interface EraseWarningsProps {
  /** No account is known to hold the records of this device. */
  mayBeLastCopy: boolean;
  /** False for a guest, for whom nothing has synced. */
  countsUnsynced?: boolean;
}

/** What erasing this device would lose. */
export function EraseWarnings({
  mayBeLastCopy,
  countsUnsynced = true,
}: EraseWarningsProps): ReactNode {
  const { t } = useTranslation('account');
  const backlog = useSyncBacklog();
  const unsyncedCount = backlog
    ? backlog.pendingRecordCount + backlog.pendingFileCount + backlog.rejectedCount
    : 0;
  const scanCount = useStoreQuery({
    key: ['scanCount'],
    localKeyPrefixes: [SCAN_KEY_PREFIX],
    read: async store => (await listScans(store)).length,
  });
  return (
    <>
      {mayBeLastCopy && <Notice tone="warning" message={t('eraseWarnings.lastCopy')} />}
      {countsUnsynced && unsyncedCount > 0 && (
        <Notice tone="warning" message={t('eraseWarnings.unsynced', { count: unsyncedCount })} />
      )}
      {scanCount ? (
        <Notice tone="warning" message={t('eraseWarnings.scans', { count: scanCount })} />
      ) : null}
    </>
  );
}
