import type { Trip } from '@stopfolio/core/records/recordTypes';
import { buildTimeline } from '@stopfolio/core/timeline/buildTimeline';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { VirtualList } from '../../components/VirtualList';
import { sizes } from '../../theme/tokens';
import { useTripToday } from '../../features/cards/useTripToday';
import { useItinerary } from '../../features/cards/useItinerary';
import {
  buildTimelineItems,
  findScrollIndex,
  type TimelineItem,
} from '../../features/timeline/buildTimelineItems';
import {
  DayEntry,
  FreeDaysEntry,
  StopEntry,
  UnscheduledEntry,
} from '../../features/timeline/timelineEntries';

export interface TimelineTabProps {
  trip: Trip;
}

export function TimelineTab({ trip }: TimelineTabProps): ReactNode {
  const { t } = useTranslation('timeline');
  const itinerary = useItinerary(trip);
  const today = useTripToday(itinerary);
  const timeline = useMemo(() => itinerary && buildTimeline(itinerary), [itinerary]);
  const [expandedKey, setExpandedKey] = useState<string | null>(null);
  const items = useMemo(
    () => timeline && buildTimelineItems(timeline, expandedKey),
    [timeline, expandedKey],
  );
  if (!items) {
    return <LoadingState />;
  }

  function renderItem(item: TimelineItem): ReactNode {
    switch (item.kind) {
      case 'stop':
        return <StopEntry stop={item.stop} />;
      case 'day':
        return <DayEntry tripId={trip.id} day={item.day} isToday={item.day.date === today} />;
      case 'freeDays':
        return (
          <FreeDaysEntry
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
    <VirtualList
      data={items}
      ListFooterComponent={
        itinerary?.cards.length === 0 ? (
          <EmptyState icon={CalendarDays} title={t('empty.title')} message={t('empty.message')} />
        ) : null
      }
      initialScrollIndex={findScrollIndex(items, today)}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      ItemSeparatorComponent={null}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  item: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
});
