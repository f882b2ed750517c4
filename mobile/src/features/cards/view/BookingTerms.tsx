import type { CardData } from '@stopfolio/core/cards/cardTimes';
import { findWebLinks } from '@stopfolio/core/foundation/text/findWebLinks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LabeledValue } from '../../../components/LabeledValue';
import { Panel } from '../../../components/Panel';
import { Row } from '../../../components/Row';
import { StatusBadge } from '../../../components/StatusBadge';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useCardFormatters } from '../useCardFormatters';
import { useFreeCancellation } from '../useFreeCancellation';

/** The price, the end of free cancellation and the link of a card, which need not be saved. */
export function BookingTerms({
  card,
  priceAction,
}: {
  card: CardData;
  priceAction?: ReactNode;
}): ReactNode {
  const { t } = useTranslation(['cards', 'fields']);
  const { formatDateTime } = useCardFormatters();
  const formatMoney = useMoneyFormatter();
  const cancellation = useFreeCancellation(card);
  const { price, priceCurrency, link } = card;
  const [webLink] = findWebLinks(link);
  if (!price && !cancellation && !link) {
    return null;
  }
  return (
    <Panel>
      {price ? (
        <LabeledValue
          variant="code"
          label={t('fields:card.price')}
          value={priceCurrency ? formatMoney(price, priceCurrency) : price}
        />
      ) : null}
      {price ? priceAction : null}
      {cancellation && (
        <Row wraps justify="space-between">
          <LabeledValue
            label={t(
              cancellation.state === 'ended' ? 'cancellation.ended' : 'fields:card.cancelBy',
            )}
            value={formatDateTime(cancellation.cancelBy)}
          />
          {cancellation.state === 'endingSoon' && (
            <StatusBadge tone="warning" label={t('cancellation.endingSoon')} />
          )}
        </Row>
      )}
      <LabeledValue
        label={t('fields:card.link')}
        value={webLink?.host ?? link}
        url={webLink?.url}
      />
    </Panel>
  );
}
