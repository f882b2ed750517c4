import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useSyncBacklog } from './useAccount';

export function SyncNotices(): ReactNode {
  const { t } = useTranslation('account');
  const { rejectedCount = 0, unreadableRecordCount = 0, isAccountFull } = useSyncBacklog() ?? {};
  return (
    <>
      {rejectedCount > 0 && (
        <Notice
          tone="warning"
          message={t(isAccountFull ? 'accountFull' : 'rejected', { count: rejectedCount })}
        />
      )}
      {unreadableRecordCount > 0 && (
        <Notice message={t('unreadable', { count: unreadableRecordCount })} />
      )}
    </>
  );
}
