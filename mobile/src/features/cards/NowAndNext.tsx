import { listFilledFields } from '@stopfolio/core/records/fields/listFields';
import { getStartDate } from '@stopfolio/core/cards/cardTimes';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import type { Card, Trip } from '@stopfolio/core/records/recordTypes';
import { getTimePart } from '@stopfolio/core/foundation/time/localDateTimes';
import type { CardEvent } from '@stopfolio/core/timeline/cardEvents';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { IconTile } from '../../components/IconTile';
import { Panel } from '../../components/Panel';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { useCurrentTimeMs, useToday } from '../../hooks/useCurrentTime';
import { getFieldLabel } from '../../i18n/getFieldLabel';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { spacing } from '../../theme/tokens';
import { getCardIcon } from '../records/cardIcons';
import { ConfirmationTag } from './ConfirmationTag';
import { useCardFormatters } from './useCardFormatters';
import { useItinerary } from './useItinerary';
import { useNowAndNext } from './useNowAndNext';

export interface NowAndNextProps {
  trip: Trip;
  /** Defaults to opening the card's screen. */
  onOpenCard?: (cardId: string) => void;
}

/** What is under way, what comes next and tonight's stay, each with its confirmation number. */
export function NowAndNext({ trip, onOpenCard }: NowAndNextProps): ReactNode {
  const { t } = useTranslation('cards');
  const navigation = useAppNavigation();
  const { formatDate, formatTime } = useFormatters();
  const { describeEvent, formatDateTime, formatDuration, getEndpointLabel, listEventTimes } =
    useCardFormatters();
  const nowMs = useCurrentTimeMs();
  const today = useToday();
  const { current, next, stay } = useNowAndNext(useItinerary(trip)) ?? {};
  if (!current && !next && !stay) {
    return null;
  }

  const openCard =
    onOpenCard ?? ((cardId: string) => navigation.navigate('CardDetail', { cardId }));

  function renderRow({ id, data }: Card, label: string, caption: string | null): ReactNode {
    const boardingText = joinCaptionParts(
      ...listFilledFields('card', data, 'boarding').map(
        ({ name, value }) => `${getFieldLabel('card', name, data)} ${value}`,
      ),
    );
    return (
      <Touchable onPress={() => openCard(id)} style={styles.row}>
        <IconTile
          icon={getCardIcon(data)}
          tone={id === (current ?? next)?.card.id ? 'filled' : 'accent'}
        />
        <Column fills gap="xxs">
          <AppText variant="badge" color="accentText">
            {label}
          </AppText>
          <AppText variant="rowTitle" numberOfLines={2}>
            {data.title}
          </AppText>
          {caption ? <AppText variant="caption">{caption}</AppText> : null}
          {boardingText ? <AppText variant="help">{boardingText}</AppText> : null}
          <ConfirmationTag confirmation={data.confirmation} />
        </Column>
      </Touchable>
    );
  }

  function renderEvent(event: CardEvent, label: string): ReactNode {
    return renderRow(
      event.card,
      label,
      joinCaptionParts(listEventTimes(event).join('–'), describeEvent(event)),
    );
  }

  function renderStay(card: Card): ReactNode {
    const endpoint = getStartDate(card.data) === today ? 'start' : 'end';
    const { startAt, endAt } = card.data;
    const startTime = getTimePart(startAt);
    const timeText =
      endpoint === 'start' ? startTime && formatTime(startTime) : endAt && formatDateTime(endAt);
    return renderRow(
      card,
      t('nowAndNext.stay'),
      timeText && `${getEndpointLabel(card.data, endpoint)} ${timeText}`,
    );
  }

  function formatCountdown({ timeMs, date }: CardEvent): string {
    return timeMs !== null && timeMs - nowMs < millisecondsInDay
      ? t('nowAndNext.countdown', {
          duration: formatDuration((timeMs - nowMs) / millisecondsInMinute),
        })
      : formatDate(date, 'weekday');
  }

  return (
    <Panel isList role="region" aria-label={t('nowAndNext.title')}>
      {current && renderEvent(current, t('nowAndNext.current'))}
      {next && renderEvent(next, joinCaptionParts(t('nowAndNext.next'), formatCountdown(next)))}
      {stay && renderStay(stay)}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
});
