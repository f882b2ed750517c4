import Luggage from 'lucide-react-native/icons/luggage';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { canHaveAgenda } from '@stopfolio/core/agenda/buildAgenda';
import { sortTrips } from '@stopfolio/core/records/tripProgress';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/EmptyState';
import { FloatingAddButton } from '../../components/FloatingAddButton';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { VirtualList } from '../../components/VirtualList';
import { AddBookingButton } from '../../features/bookings/AddBookingButton';
import { useItinerary } from '../../features/cards/useItinerary';
import { EvictionNotice } from '../../features/trips/EvictionNotice';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useCurrentTime';
import { useIsWide } from '../../hooks/useIsWide';
import { useRecords } from '../../hooks/useStoreQuery';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { spacing } from '../../theme/tokens';
import { NowAndNext } from '../../features/cards/agenda/NowAndNext';
import { SyncPausedBanner } from '../../features/account/SyncPausedBanner';
import { WaitingFilesBanner } from '../../features/media/WaitingFilesBanner';
import { ImportTripButton } from '../../features/sharing/ImportTripButton';
import { buildTripListRows } from '../../features/trips/buildTripListRows';
import { TripPanel } from '../../features/trips/TripPanel';
import { ReturnedTripNotices } from '../../features/trips/ReturnedTripNotices';

const WIDE_COLUMN_COUNT = 3;

export function TripListScreen(): ReactNode {
  const { t } = useTranslation(['trips', 'common']);
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const trips = useRecords('trip');
  const createAction = { label: t('create'), onPress: () => navigation.navigate('TripEditor') };
  return (
    <Screen
      isRoot
      width="wide"
      title={t('listTitle')}
      subtitle={formatDate(today, 'weekday')}
      actions={
        <>
          <IconButton
            icon={Search}
            label={t('common:search')}
            onPress={() => navigation.navigate('Search')}
          />
          <IconButton
            icon={Settings}
            label={t('common:settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }>
      <SyncPausedBanner />
      <WaitingFilesBanner />
      {!trips && <LoadingState />}
      {trips?.length === 0 && (
        <ScrollContent>
          <EmptyState
            icon={Luggage}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ ...createAction, icon: Plus }}
          />
          <AddBookingButton />
          <ImportTripButton />
        </ScrollContent>
      )}
      {trips && trips.length > 0 && (
        <>
          <TripGrid trips={trips} today={today} />
          <FloatingAddButton {...createAction} />
        </>
      )}
    </Screen>
  );
}

function TripGrid({ trips, today }: { trips: Trip[]; today: string }): ReactNode {
  const { t } = useTranslation('trips');
  const isWide = useIsWide();
  const rows = useMemo(
    () => buildTripListRows(trips, today, isWide ? WIDE_COLUMN_COUNT : 1),
    [trips, today, isWide],
  );
  const agendaTrips = sortTrips(
    trips.filter(trip => canHaveAgenda(trip.data, today)),
    today,
  );
  // The agenda is needed first, and would push down any panel that was drawn before it.
  const isAgendaLoaded = useDeferredValue(useItinerary(agendaTrips[0]) !== undefined);
  const Line = isWide ? Row : Column;
  return (
    <VirtualList
      data={isAgendaLoaded || agendaTrips.length === 0 ? rows : []}
      keyExtractor={row => row.key}
      getItemType={row => row.phase}
      ListHeaderComponent={
        <>
          <ReturnedTripNotices />
          {agendaTrips.map(trip => (
            <NowAndNext
              key={trip.id}
              trip={trip}
              layout={isWide ? 'sideBySide' : 'stacked'}
              style={styles.agenda}
            />
          ))}
        </>
      }
      ListFooterComponent={
        <>
          <EvictionNotice />
          <AddBookingButton />
          <ImportTripButton />
        </>
      }
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item: { phase, startsPhase, cells } }) => (
        <Column gap="sm" style={styles.row}>
          {startsPhase && <Section title={t(`phases.${phase}`)} />}
          <Line gap="md" align={isWide ? 'flex-start' : undefined}>
            {cells.map((trip, index) => (
              <Column key={index} fills={isWide}>
                {trip && <TripPanel trip={trip} phase={phase} />}
              </Column>
            ))}
          </Line>
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.xs },
  agenda: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
