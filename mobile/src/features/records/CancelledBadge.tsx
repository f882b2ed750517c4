import type { CardData } from '@stopfolio/core/cards/cardTimes';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { StatusBadge } from '../../components/StatusBadge';

export function CancelledBadge({ card }: { card: CardData }): ReactNode {
  const { t } = useTranslation('fields');
  return (
    card.cancelled && (
      <Row>
        <StatusBadge tone="danger" icon={Ban} label={t('card.cancelled')} />
      </Row>
    )
  );
}
