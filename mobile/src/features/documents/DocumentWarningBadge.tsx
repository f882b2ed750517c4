import { listDocumentWarnings } from '@stopfolio/core/documents/documentExpiry';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components/StatusBadge';
import { useToday } from '../../hooks/useCurrentTime';
import { useDocuments } from './useDocuments';

export interface DocumentWarningBadgeProps {
  trip: Trip;
}

export function DocumentWarningBadge({ trip }: DocumentWarningBadgeProps): ReactNode {
  const { t } = useTranslation('documents');
  const warnings = listDocumentWarnings(trip, useDocuments(trip.id) ?? [], useToday());
  return [...new Set(warnings.map(({ kind }) => kind))].map(kind => (
    <StatusBadge
      key={kind}
      tone="warning"
      icon={CircleAlert}
      label={t(`tripWarning.badges.${kind}`)}
    />
  ));
}
