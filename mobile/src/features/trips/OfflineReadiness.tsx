import { readOfflineReadiness } from '@stopfolio/core/sync/offlineReadiness';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components/StatusBadge';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useServices } from '../../services/useServices';
import { useMissingMapCount } from '../maps/useMissingMapCount';
import { SYNC_DEPENDENCIES, useAccountState } from '../account/useAccount';
import { useEvictingBrowser } from './useEvictingBrowser';

export interface OfflineReadinessProps {
  tripId: string;
}

export function OfflineReadiness({ tripId }: OfflineReadinessProps): ReactNode {
  const { t } = useTranslation('account');
  const {
    adapters: { mediaFiles, appCache },
    account: { syncEngine },
  } = useServices();
  const isAppCached = useSyncExternalStore(appCache.subscribeToChanges, appCache.isComplete);
  const syncFailure = useSyncExternalStore(
    syncEngine.subscribeToActivity,
    () => syncEngine.getActivity().failure,
  );
  const { status } = useAccountState();
  const evictingBrowser = useEvictingBrowser();
  const missingMapCount = useMissingMapCount(tripId);
  const readiness = useStoreQuery({
    ...SYNC_DEPENDENCIES,
    key: ['offlineReadiness'],
    read: store => readOfflineReadiness({ store, fileStore: mediaFiles }),
  })?.[tripId];
  if (!readiness || missingMapCount === undefined || evictingBrowser === undefined) {
    return null;
  }
  const { fileCount, storedFileCount, isPullIncomplete } = readiness;
  if (status === 'signInRequired') {
    return <StatusBadge tone="warning" icon={CloudOff} label={t('status.signInRequired')} />;
  }
  if (storedFileCount < fileCount) {
    const label = t('readiness.files', { storedFileCount, fileCount });
    return <StatusBadge tone="warning" icon={CloudDownload} label={label} />;
  }
  // An unreachable server is no fault: that is when the trip is used offline.
  const isSyncFailing = syncFailure === 'serverError' || syncFailure === 'storageError';
  if ((isPullIncomplete || isSyncFailing) && status !== 'guest') {
    return <StatusBadge tone="warning" icon={CloudDownload} label={t('readiness.pulling')} />;
  }
  if (!isAppCached) {
    return <StatusBadge tone="warning" icon={CloudDownload} label={t('readiness.app')} />;
  }
  if (evictingBrowser) {
    return <StatusBadge tone="warning" icon={CircleAlert} label={t('readiness.evictable')} />;
  }
  if (missingMapCount > 0) {
    return (
      <StatusBadge icon={CloudDownload} label={t('readiness.maps', { count: missingMapCount })} />
    );
  }
  return <StatusBadge tone="accent" icon={CircleCheck} label={t('readiness.ready')} />;
}
