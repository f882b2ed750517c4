import type { Card, Trip } from '@stopfolio/core/records/recordTypes';
import { getTimePart } from '@stopfolio/core/time/localDateTimes';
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
import { useFormatters } from '../../format/useFormatters';
import { useCurrentTimeMs } from '../../hooks/useCurrentTime';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme/tokens';
import { getCardIcon } from './cardIcons';
import { ConfirmationTag } from './ConfirmationTag';
import { joinFacts, useCardFormatters } from './useCardFormatters';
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
  const { describeEvent, formatDateTime, formatDuration } = useCardFormatters();
  const nowMs = useCurrentTimeMs();
  const { current, next, stay } = useNowAndNext(useItinerary(trip)) ?? {};
  if (!current && !next && !stay) {
    return null;
  }

  const openCard =
    onOpenCard ?? ((cardId: string) => navigation.navigate('CardDetail', { cardId }));
  const renderRow = ({ id, data }: Card, label: string, caption: string | null): ReactNode => (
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
        <ConfirmationTag confirmation={data.confirmation} />
      </Column>
    </Touchable>
  );
  const renderEvent = (event: CardEvent, label: string): ReactNode => {
    const time = getTimePart(event.localDateTime);
    return renderRow(event.card, label, joinFacts(time && formatTime(time), describeEvent(event)));
  };
  const formatCountdown = ({ timeMs, date }: CardEvent): string =>
    timeMs !== null && timeMs - nowMs < millisecondsInDay
      ? t('nowAndNext.countdown', {
          duration: formatDuration((timeMs - nowMs) / millisecondsInMinute),
        })
      : formatDate(date, 'weekday');

  return (
    <Panel isList role="region" aria-label={t('nowAndNext.title')}>
      {current && renderEvent(current, t('nowAndNext.current'))}
      {next && renderEvent(next, joinFacts(t('nowAndNext.next'), formatCountdown(next)))}
      {stay &&
        renderRow(
          stay,
          t('nowAndNext.stay'),
          stay.data.endAt && t('until', { time: formatDateTime(stay.data.endAt) }),
        )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
});
