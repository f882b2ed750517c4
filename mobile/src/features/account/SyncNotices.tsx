import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useSyncBacklog } from './useAccount';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useConflicts } from '../trash/useConflicts';

export function SyncNotices(): ReactNode {
  const { t } = useTranslation(['account', 'trash']);
  const navigation = useAppNavigation();
  const conflictCount = useConflicts()?.length ?? 0;
  const {
    rejectedCount = 0,
    damagedCount = 0,
    unreadableRecordCount = 0,
    isAccountFull,
  } = useSyncBacklog() ?? {};
  return (
    <>
      {conflictCount > 0 && (
        <Notice
          tone="warning"
          message={t('trash:conflicts.waiting', { count: conflictCount })}
          action={{
            label: t('trash:conflicts.review'),
            onPress: () => navigation.navigate('Trash'),
          }}
        />
      )}
      {rejectedCount > 0 && (
        <Notice
          tone="warning"
          message={t(isAccountFull ? 'accountFull' : 'rejected', { count: rejectedCount })}
        />
      )}
      {damagedCount > 0 && (
        <Notice tone="warning" message={t('damaged', { count: damagedCount })} />
      )}
      {unreadableRecordCount > 0 && (
        <Notice message={t('unreadable', { count: unreadableRecordCount })} />
      )}
    </>
  );
}
