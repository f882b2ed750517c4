import { readOfflineReadiness } from '@stopfolio/core/sync/offlineReadiness';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components/StatusBadge';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useServices } from '../../services/useServices';
import { useMissingMapCount } from '../maps/useMissingMapCount';
import { SYNC_DEPENDENCIES, useAccountState } from '../account/useAccount';

export interface OfflineReadinessProps {
  tripId: string;
}

export function OfflineReadiness({ tripId }: OfflineReadinessProps): ReactNode {
  const { t } = useTranslation('account');
  const { mediaFiles } = useServices().adapters;
  const { status } = useAccountState();
  const missingMapCount = useMissingMapCount(tripId);
  const readiness = useStoreQuery({
    ...SYNC_DEPENDENCIES,
    key: ['offlineReadiness'],
    read: store => readOfflineReadiness({ store, fileStore: mediaFiles }),
  })?.[tripId];
  if (!readiness || missingMapCount === undefined) {
    return null;
  }
  const { fileCount, storedFileCount, isPullIncomplete } = readiness;
  if (storedFileCount < fileCount) {
    const label = t('readiness.files', { storedFileCount, fileCount });
    return <StatusBadge tone="warning" icon={CloudDownload} label={label} />;
  }
  if (isPullIncomplete && status !== 'guest') {
    return <StatusBadge tone="warning" icon={CloudDownload} label={t('readiness.pulling')} />;
  }
  if (missingMapCount > 0) {
    return (
      <StatusBadge icon={CloudDownload} label={t('readiness.maps', { count: missingMapCount })} />
    );
  }
  return <StatusBadge tone="accent" icon={CircleCheck} label={t('readiness.ready')} />;
}
