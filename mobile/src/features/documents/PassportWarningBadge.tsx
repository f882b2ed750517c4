import { listPassportWarnings } from '@stopfolio/core/documents/documentExpiry';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components/StatusBadge';
import { useToday } from '../../hooks/useCurrentTime';
import { useDocuments } from './useDocuments';

export interface PassportWarningBadgeProps {
  trip: Trip;
}

export function PassportWarningBadge({ trip }: PassportWarningBadgeProps): ReactNode {
  const { t } = useTranslation('documents');
  const warnings = listPassportWarnings(trip, useDocuments(trip.id) ?? [], useToday());
  return (
    warnings.length > 0 && (
      <StatusBadge tone="warning" icon={CircleAlert} label={t('passportWarning.badge')} />
    )
  );
}
