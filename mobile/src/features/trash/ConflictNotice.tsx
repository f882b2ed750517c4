import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useConflicts } from './useConflicts';

export interface ConflictNoticeProps {
  recordId: string;
  /** Called once the other version has replaced the current one, which an editor still holds. */
  onRestored?: () => void;
}

export function ConflictNotice({ recordId, onRestored }: ConflictNoticeProps): ReactNode {
  const { t } = useTranslation('trash');
  const { conflicts, comparisonSheet, compareVersions } = useConflicts(recordId, onRestored);
  const details = conflicts?.[0];
  return (
    <>
      {details && (
        <Notice
          tone="warning"
          message={t('conflicts.notice')}
          action={{ label: t('conflicts.compare'), onPress: () => compareVersions(details) }}
        />
      )}
      {comparisonSheet}
    </>
  );
}
