import { listFilledFields } from '@stopfolio/core/records/fields/listFields';
import {
  getDayOffset,
  getStartDate,
  hasRoute,
  type CardData,
} from '@stopfolio/core/cards/cardTimes';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import { getTimePart } from '@stopfolio/core/foundation/time/localDateTimes';
import { getTripProgress } from '@stopfolio/core/records/tripProgress';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { IconTile } from '../../../components/IconTile';
import { Panel } from '../../../components/Panel';
import { Row } from '../../../components/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecord } from '../../../hooks/useStoreQuery';
import { radius, sizes, spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { getCardIcon } from '../../records/cardIcons';
import { PlainFieldValue } from '../../records/PlainFieldValue';
import { CardSpan, hasSpan } from '../CardSpan';
import { useCardFormatters } from '../useCardFormatters';
import { LabeledValue } from '../../../components/LabeledValue';

/** A longer confirmation number uses smaller type, so that it fits a phone's width. */
const MAX_LARGE_CODE_LENGTH = 15;

export interface CardTicketProps {
  card: CardData;
}

/** What is asked for at a counter: the title, the times, the seat and the confirmation number. */
export function CardTicket({ card }: CardTicketProps): ReactNode {
  const { t } = useTranslation(['cards', 'fields']);
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const trip = useRecord('trip', card.tripId);
  const stop = useRecord('stop', card.stopId);
  const startDate = getStartDate(card);
  const progress = trip && startDate ? getTripProgress(trip.data, startDate) : null;
  const caption = joinCaptionParts(
    ...listFilledFields('card', card, 'service').map(({ value }) => value),
    card.type === 'transport' && card.transportMode && t(`modes.${card.transportMode}`),
    progress?.phase === 'current' && t('dayNumber', { dayNumber: progress.dayNumber }),
    stop?.data.name,
  );
  const boardingFields = listFilledFields('card', card, 'boarding');
  const bookingFields = listFilledFields('card', card, 'booking');

  return (
    <Panel style={styles.ticket}>
      <Row gap="md">
        <IconTile icon={getCardIcon(card)} />
        <Column fills gap="xxs">
          <AppText variant="heading" role="heading" aria-level={2} selectable>
            {card.title}
          </AppText>
          {caption ? (
            <AppText variant="caption" numberOfLines={2}>
              {caption}
            </AppText>
          ) : null}
        </Column>
      </Row>
      {hasSpan(card) ? <CardSpan card={card} isDetailed /> : <CardPeriod card={card} />}
      {!hasRoute(card) && (
        <>
          <LabeledValue label={t('fields:card.origin')} value={card.origin} />
          <LabeledValue label={t('fields:card.destination')} value={card.destination} />
        </>
      )}
      {boardingFields.length > 0 && (
        <Row wraps align="stretch">
          {boardingFields.map(field => (
            <View key={field.name} style={[styles.cell, { backgroundColor: colors.panelInset }]}>
              <PlainFieldValue type="card" data={card} field={field} variant="heading" />
            </View>
          ))}
        </Row>
      )}
      {bookingFields.length > 0 && <TicketDivider />}
      {bookingFields.map(field => {
        const isLarge =
          field.kind === 'code' && field.value.length * fontScale <= MAX_LARGE_CODE_LENGTH;
        return (
          <PlainFieldValue
            key={field.name}
            type="card"
            data={card}
            field={field}
            variant={isLarge ? 'keyCode' : undefined}
          />
        );
      })}
    </Panel>
  );
}

/** A reservation within one day shows its time large. */
function CardPeriod({ card }: CardTicketProps): ReactNode {
  const { formatDate, formatTime } = useFormatters();
  const { formatPeriod } = useCardFormatters();
  const times = [card.startAt, card.endAt].map(getTimePart).filter(time => time !== null);
  if (card.startAt && getTimePart(card.startAt) && !getDayOffset(card)) {
    return (
      <LabeledValue
        variant="keyFigure"
        label={formatDate(card.startAt, 'full')}
        value={times.map(formatTime).join(' – ')}
      />
    );
  }
  const period = formatPeriod(card);
  return period ? <AppText variant="section">{period}</AppText> : null;
}

function TicketDivider(): ReactNode {
  const { colors } = useTheme();
  const notchStyle = [styles.notch, { backgroundColor: colors.background }];
  return (
    <Row style={styles.divider}>
      <View style={notchStyle} />
      <View style={[styles.dashes, { borderColor: colors.border }]} />
      <View style={notchStyle} />
    </Row>
  );
}

const styles = StyleSheet.create({
  ticket: { gap: spacing.lg, overflow: 'hidden' },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.thumbnail,
  },
  divider: { marginHorizontal: -(spacing.lg + spacing.md), marginVertical: -spacing.sm },
  notch: { width: spacing.xl, height: spacing.xl, borderRadius: radius.pill },
  dashes: { flex: 1, borderWidth: sizes.hairline, borderStyle: 'dashed' },
});
