import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import type { Card } from '@stopfolio/core/records/recordTypes';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Panel } from '../../../components/Panel';
import { StatusBadge } from '../../../components/StatusBadge';
import { sizes, spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { RecordRow } from '../../records/RecordRow';
import { CardSpan, hasSpan } from '../CardSpan';
import { ConfirmationTag } from '../ConfirmationTag';
import { EventRow } from '../EventRow';
import { useCardFormatters } from '../useCardFormatters';
import type { CardItem } from './buildCardListItems';
import { DeadlineBadge } from './DeadlineBadge';
import { ConflictBadge } from '../../trash/ConflictBadge';

export interface CardPanelProps {
  item: CardItem;
  isSelected: boolean;
  onOpenCard: (cardId: string) => void;
}

export const CardPanel = memo(function CardPanel({
  item,
  isSelected,
  onOpenCard,
}: CardPanelProps): ReactNode {
  const { t } = useTranslation('cards');
  const { colors } = useTheme();
  const { id, data } = item.card;
  return (
    <Panel
      isList
      testID="card-panel"
      onPress={() => onOpenCard(id)}
      style={[styles.panel, { borderColor: isSelected ? colors.accent : colors.panel }]}>
      {item.kind === 'card' && <CardSummary record={item.card} />}
      {item.kind === 'transit' && <RecordRow record={item.card} caption={t('inTransit')} />}
      {item.kind === 'event' && (
        <EventRow event={item.event}>
          <ConfirmationTag confirmation={data.confirmation} />
          <ConflictBadge recordId={id} />
        </EventRow>
      )}
    </Panel>
  );
});

function CardSummary({ record }: { record: Card }): ReactNode {
  const card = record.data;
  const { t } = useTranslation('cards');
  const { formatPeriod } = useCardFormatters();
  const attachmentCount = card.attachments.length;
  return (
    <>
      <RecordRow
        record={record}
        caption={joinCaptionParts(
          card.flightNumber !== card.title && card.flightNumber,
          card.type === 'contact' && (card.phone || card.email),
          !hasSpan(card) && formatPeriod(card),
        )}
        trailing={
          attachmentCount > 0 && (
            <StatusBadge
              icon={Paperclip}
              label={t('attachmentCount', { count: attachmentCount })}
            />
          )
        }>
        {card.address ? (
          <AppText variant="help" numberOfLines={1}>
            {card.address}
          </AppText>
        ) : null}
        <ConfirmationTag confirmation={card.confirmation} />
        {card.cancelBy ? <DeadlineBadge card={card} /> : null}
        <ConflictBadge recordId={record.id} />
      </RecordRow>
      {hasSpan(card) && (
        <View style={styles.span}>
          <CardSpan card={card} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: sizes.hairline },
  span: { paddingBottom: spacing.sm, paddingTop: spacing.xs },
});
