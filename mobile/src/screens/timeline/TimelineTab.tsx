import type { Card, Stop, Trip } from '@stopfolio/core/records/recordTypes';
import { buildTimeline } from '@stopfolio/core/timeline/buildTimeline';
import { checkPlan } from '@stopfolio/core/timeline/checks/checkPlan';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/Column';
import { createLazyComponent } from '../../components/LazyComponent';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { VirtualList } from '../../components/VirtualList';
import { useIsWide } from '../../hooks/useIsWide';
import { sizes } from '../../theme/tokens';
import { useTripToday } from '../../features/cards/useTripToday';
import { useItinerary } from '../../features/cards/useItinerary';
import {
  buildTimelineItems,
  findScrollIndex,
  type TimelineItem,
} from '../../features/timeline/buildTimelineItems';
import { DayEntry, FreeDaysEntry, UnscheduledEntry } from '../../features/timeline/timelineEntries';
import { AddIdeasSheet } from '../../features/timeline/AddIdeasSheet';
import { IdeaDaySheet } from '../../features/timeline/IdeaDaySheet';
import { StopEntry } from '../../features/timeline/StopEntry';

const DayMap = createLazyComponent(
  async () => (await import('../../features/timeline/DayMap')).DayMap,
);

export interface TimelineTabProps {
  trip: Trip;
}

export function TimelineTab({ trip }: TimelineTabProps): ReactNode {
  const { t } = useTranslation('timeline');
  const itinerary = useItinerary(trip);
  const today = useTripToday(itinerary);
  const timeline = useMemo(() => itinerary && buildTimeline(itinerary), [itinerary]);
  const [expandedKey, setExpandedKey] = useState<string | null>(null);
  const [mappedDate, setMappedDate] = useState<string>();
  const [ideaSheet, setIdeaSheet] = useState<{ stop: Stop; idea?: Card } | null>(null);
  const isWide = useIsWide();
  const { dismissedChecks } = trip.data;
  const items = useMemo(() => {
    const checks = itinerary ? checkPlan(itinerary, today) : [];
    const listedChecks = checks.filter(({ key }) => !dismissedChecks.includes(key));
    return timeline && buildTimelineItems(timeline, listedChecks, expandedKey);
  }, [itinerary, timeline, today, dismissedChecks, expandedKey]);
  if (!itinerary || !timeline || !items) {
    return <LoadingState />;
  }
  const { days } = timeline;
  const mappedDay = isWide && (days.find(({ date }) => date === (mappedDate ?? today)) ?? days[0]);
  const closeIdeaSheet = (): void => setIdeaSheet(null);

  function renderItem(item: TimelineItem): ReactNode {
    switch (item.kind) {
      case 'stop':
        return (
          <StopEntry
            stop={item.stop}
            ideas={item.ideas}
            onAddIdeas={() => setIdeaSheet({ stop: item.stop })}
            onPlanIdea={idea => setIdeaSheet({ stop: item.stop, idea })}
          />
        );
      case 'day':
        return (
          <DayEntry
            tripId={trip.id}
            day={item.day}
            checks={item.checks}
            isToday={item.day.date === today}
            map={
              isWide
                ? {
                    isSelected: item.day === mappedDay,
                    onSelect: () => setMappedDate(item.day.date),
                  }
                : undefined
            }
          />
        );
      case 'freeDays':
        return (
          <FreeDaysEntry
            tripId={trip.id}
            row={item}
            today={today}
            isExpanded={item.isExpanded}
            onToggle={() => setExpandedKey(item.isExpanded ? null : item.key)}
          />
        );
      case 'unscheduled':
        return <UnscheduledEntry card={item.card} isFirst={item.isFirst} />;
    }
  }

  return (
    <View style={styles.panes}>
      <Column fills>
        <VirtualList
          data={items}
          ListFooterComponent={
            itinerary.cards.length === 0 ? (
              <EmptyState
                icon={CalendarDays}
                title={t('empty.title')}
                message={t('empty.message')}
              />
            ) : null
          }
          initialScrollIndex={findScrollIndex(items, today)}
          keyExtractor={item => item.key}
          getItemType={item => item.kind}
          ItemSeparatorComponent={null}
          renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
        />
      </Column>
      {mappedDay && (
        <View style={styles.map}>
          <DayMap day={mappedDay} stops={itinerary.stops} />
        </View>
      )}
      {ideaSheet &&
        (ideaSheet.idea ? (
          <IdeaDaySheet
            idea={ideaSheet.idea}
            stop={ideaSheet.stop}
            days={days}
            onClose={closeIdeaSheet}
          />
        ) : (
          <AddIdeasSheet stop={ideaSheet.stop} onClose={closeIdeaSheet} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  map: { width: '42%' },
  item: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
});
