import type { Card } from '@stopfolio/core/records/recordTypes';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import {
  isFreeDay,
  type FreeDaysRow,
  type TimelineDay,
} from '@stopfolio/core/timeline/buildTimeline';
import { getEventKey } from '@stopfolio/core/timeline/cardEvents';
import type { PlanCheck } from '@stopfolio/core/timeline/checks/PlanCheck';
import MapIcon from 'lucide-react-native/icons/map';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AddCardButton } from '../cards/AddCardButton';
import { getCardIcon } from '../records/cardIcons';
import { RecordRow } from '../records/RecordRow';
import { EventRow } from '../cards/EventRow';
import { useCardFormatters } from '../cards/useCardFormatters';
import { PlanCheckRow } from './PlanCheckRow';
import { TimelineEntry } from './TimelineEntry';

export interface DayEntryProps {
  tripId: string;
  day: TimelineDay;
  checks: PlanCheck[];
  isToday: boolean;
  /** Absent when there is no room for the day's map. */
  map?: { isSelected: boolean; onSelect: () => void };
}

export function DayEntry({ tripId, day, checks, isToday, map }: DayEntryProps): ReactNode {
  const { t } = useTranslation(['cards', 'timeline']);
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const isFree = isFreeDay(day);
  const marker = isFree ? 'free' : 'day';
  return (
    <TimelineEntry marker={isToday ? 'today' : marker}>
      <Row>
        <Row fills wraps align="baseline" style={styles.titles}>
          <AppText
            variant="section"
            role="heading"
            aria-level={2}
            color={isToday ? 'accentText' : undefined}>
            {t(isToday ? 'todayDayNumber' : 'dayNumber', { dayNumber: day.dayNumber })}
          </AppText>
          <AppText variant="caption">
            {joinCaptionParts(formatDate(day.date, 'weekday'), isFree && t('timeline:freeDay'))}
          </AppText>
        </Row>
        {map && (
          <IconButton
            icon={MapIcon}
            tone={map.isSelected ? 'accent' : 'plain'}
            label={t('timeline:map.show', { date: formatDate(day.date, 'weekday') })}
            onPress={map.onSelect}
          />
        )}
        <AddCardButton tripId={tripId} date={day.date} />
      </Row>
      {!isFree && (
        <Panel
          isList
          style={[styles.panel, { borderColor: isToday ? colors.todayMarker : colors.panel }]}>
          {day.ongoingJourneys.map(card => (
            <CardLinkRow key={card.id} card={card} caption={t('inTransit')} />
          ))}
          {day.events.map(event => (
            <EventRow
              key={getEventKey(event)}
              event={event}
              onPress={() => navigation.navigate('CardDetail', { cardId: event.card.id })}
            />
          ))}
        </Panel>
      )}
      <StayLinks stays={day.ongoingStays} />
      {checks.map(check => (
        <PlanCheckRow key={check.key} tripId={tripId} check={check} />
      ))}
    </TimelineEntry>
  );
}

export interface FreeDaysEntryProps {
  tripId: string;
  row: FreeDaysRow & { checks: PlanCheck[] };
  today: string;
  isExpanded: boolean;
  onToggle: () => void;
}

export function FreeDaysEntry({
  tripId,
  row,
  today,
  isExpanded,
  onToggle,
}: FreeDaysEntryProps): ReactNode {
  const { t } = useTranslation(['timeline', 'cards']);
  const { formatDateRange } = useFormatters();
  const { firstDay, lastDay } = row;
  const currentDay = isExpanded ? undefined : row.days.find(day => day.date === today);
  return (
    <TimelineEntry marker={currentDay ? 'today' : 'free'}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.link}>
        <Row fills wraps align="baseline" style={styles.titles}>
          <AppText variant="section">
            {t('freeDays', { first: firstDay.dayNumber, last: lastDay.dayNumber })}
          </AppText>
          <AppText variant="caption">
            {formatDateRange(firstDay.date, lastDay.date, 'short')}
          </AppText>
        </Row>
        <Icon glyph={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />
      </Touchable>
      {currentDay && (
        <Row>
          <StatusBadge
            tone="filled"
            label={t('cards:todayDayNumber', { dayNumber: currentDay.dayNumber })}
          />
        </Row>
      )}
      {!isExpanded && <StayLinks stays={firstDay.ongoingStays} />}
      {!isExpanded &&
        row.checks.map(check => <PlanCheckRow key={check.key} tripId={tripId} check={check} />)}
    </TimelineEntry>
  );
}

export function UnscheduledEntry({ card, isFirst }: { card: Card; isFirst: boolean }): ReactNode {
  const { t } = useTranslation('cards');
  const { formatPeriod } = useCardFormatters();
  return (
    <Column gap="sm" style={styles.unscheduled}>
      {isFirst && <Section title={t('unscheduled')} />}
      <Panel isList>
        <CardLinkRow
          card={card}
          caption={joinCaptionParts(t(`types.${card.data.type}`), formatPeriod(card.data))}
        />
      </Panel>
    </Column>
  );
}

function CardLinkRow({ card, caption }: { card: Card; caption: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <RecordRow
      record={card}
      caption={caption}
      onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
    />
  );
}

function StayLinks({ stays }: { stays: Card[] }): ReactNode {
  const { t } = useTranslation('timeline');
  const navigation = useAppNavigation();
  return stays.map(({ id, data }) => (
    <Touchable
      key={id}
      onPress={() => navigation.navigate('CardDetail', { cardId: id })}
      style={styles.link}>
      <Icon glyph={getCardIcon(data)} color="textSecondary" size="iconSmall" />
      <AppText variant="help" numberOfLines={2}>
        {t('stayingAt', { title: data.title })}
      </AppText>
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  titles: { rowGap: 0 },
  panel: {
    borderWidth: sizes.hairline,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.md,
  },
  unscheduled: { paddingTop: spacing.sm },
});
