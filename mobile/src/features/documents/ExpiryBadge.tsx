import { getDocumentExpiry } from '@stopfolio/core/documents/documentExpiry';
import type { TravelDocument } from '@stopfolio/core/records/recordTypes';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { StatusBadge } from '../../components/StatusBadge';
import { useFormatters } from '../../hooks/useFormatters';

export interface ExpiryBadgeProps {
  document: TravelDocument;
  today: string;
}

const STATUS_TONES = {
  valid: 'neutral',
  replaced: 'neutral',
  expiring: 'warning',
  expired: 'danger',
} as const;

export function ExpiryBadge({ document, today }: ExpiryBadgeProps): ReactNode {
  const { t } = useTranslation('documents');
  const { formatDate } = useFormatters();
  const expiry = getDocumentExpiry(document, today);
  if (!expiry) {
    return null;
  }
  const { status, expiresOn, remainingDayCount } = expiry;
  return (
    <Row>
      <StatusBadge
        tone={STATUS_TONES[status]}
        icon={STATUS_TONES[status] === 'neutral' ? undefined : CircleAlert}
        label={t(`expiry.${status}`, { count: remainingDayCount, date: formatDate(expiresOn) })}
      />
    </Row>
  );
}
