import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { StatusBadge } from '../../components/StatusBadge';
import { useConflict } from './useConflicts';

export interface ConflictBadgeProps {
  recordId: string;
}

/** Marks the row of a record whose conflict waits for a choice. */
export function ConflictBadge({ recordId }: ConflictBadgeProps): ReactNode {
  const { t } = useTranslation('trash');
  return (
    useConflict(recordId) && (
      <Row>
        <StatusBadge tone="warning" icon={ArrowLeftRight} label={t('conflicts.badge')} />
      </Row>
    )
  );
}
