import type { CardData } from '@stopfolio/core/cards/cardTimes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { StatusBadge } from '../../../components/StatusBadge';
import { useFormatters } from '../../../hooks/useFormatters';
import { useFreeCancellation } from '../useFreeCancellation';

/** Warns in the last days of free cancellation, also where notifications are off. */
export function DeadlineBadge({ card }: { card: CardData }): ReactNode {
  const { t } = useTranslation('cards');
  const { formatDate } = useFormatters();
  const cancellation = useFreeCancellation(card);
  return (
    cancellation?.state === 'endingSoon' && (
      <Row>
        <StatusBadge
          tone="warning"
          label={t('cancellation.badge', { date: formatDate(cancellation.cancelBy, 'short') })}
        />
      </Row>
    )
  );
}
