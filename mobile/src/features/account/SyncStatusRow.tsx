import { isPurposeAllowed } from '@stopfolio/core/settings/settings';
import { getSyncStatus, type SyncStatus } from '@stopfolio/core/sync/getSyncStatus';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { useAgeFormatter } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSettings } from '../../hooks/useSettings';
import { useServices } from '../../services/useServices';
import { useAccountState, useSyncBacklog } from './useAccount';

const APPEARANCES: Record<SyncStatus, Pick<ListRowProps, 'icon' | 'tone'>> = {
  upToDate: { icon: CloudCheck, tone: 'accent' },
  syncing: { icon: RefreshCw, tone: 'accent' },
  waiting: { icon: RefreshCw, tone: 'neutral' },
  offline: { icon: CloudOff, tone: 'neutral' },
  blocked: { icon: CloudOff, tone: 'neutral' },
  signInRequired: { icon: CloudOff, tone: 'warning' },
  unreachable: { icon: CloudOff, tone: 'warning' },
  incomplete: { icon: CloudAlert, tone: 'warning' },
  serverError: { icon: CloudAlert, tone: 'warning' },
  storageError: { icon: CloudAlert, tone: 'warning' },
};

export function SyncStatusRow(): ReactNode {
  const { t } = useTranslation('account');
  const formatAge = useAgeFormatter();
  const { syncEngine } = useServices().account;
  const backlog = useSyncBacklog();
  const conditions = {
    ...useSyncExternalStore(syncEngine.subscribeToActivity, syncEngine.getActivity),
    isSignedIn: useAccountState().status === 'signedIn',
    isAllowed: isPurposeAllowed(useSettings(), 'sync'),
    isOnline: useIsOnline(),
  };
  if (!backlog) {
    return null;
  }
  const status = getSyncStatus(conditions, backlog);
  const helpTexts: Partial<Record<SyncStatus, string>> = t('statusHelp', { returnObjects: true });
  const { lastSyncTimeMs } = backlog;
  const counts = [
    ['pendingChanges', backlog.pendingRecordCount],
    ['pendingFiles', backlog.pendingFileCount],
    ['absentFiles', backlog.absentFileCount],
  ] as const;
  return (
    <ListRow
      {...APPEARANCES[status]}
      title={t(`status.${status}`)}
      caption={
        lastSyncTimeMs === null
          ? t('neverSynced')
          : t('lastSync', { age: formatAge(lastSyncTimeMs) })
      }>
      {counts
        .filter(([, count]) => count > 0)
        .map(([key, count]) => (
          <AppText key={key} variant="caption">
            {t(key, { count })}
          </AppText>
        ))}
      {helpTexts[status] ? <AppText variant="help">{helpTexts[status]}</AppText> : null}
    </ListRow>
  );
}
