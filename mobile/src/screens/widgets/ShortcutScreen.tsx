import { listUnfinishedTrips } from '@stopfolio/core/widgets/upcomingTrips';
import Luggage from 'lucide-react-native/icons/luggage';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { useToday } from '../../hooks/useCurrentTime';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useAppNavigation } from '../../routes/useAppNavigation';

export interface ShortcutScreenProps {
  /** `packing`; any other value opens the trip's cards. */
  shortcut: string;
}

/** Replaces itself with the current or next trip. */
export function ShortcutScreen({ shortcut }: ShortcutScreenProps): ReactNode {
  const { t } = useTranslation('widgets');
  const navigation = useAppNavigation();
  const today = useToday();
  const trips = useStoreQuery({
    key: ['unfinishedTrips', today],
    recordTypes: ['trip'],
    read: store => listUnfinishedTrips(store, today),
  });
  const tripId = trips?.[0]?.id;
  const isPacking = shortcut === 'packing';

  useEffect(() => {
    if (tripId) {
      navigation.replace('TripDetail', { tripId, screen: isPacking ? 'Packing' : 'Cards' });
    }
  }, [isPacking, navigation, tripId]);

  return (
    <Screen title={t(isPacking ? 'shortcut.packing' : 'shortcut.nextTrip')}>
      {trips?.length === 0 ? (
        <EmptyState
          icon={Luggage}
          title={t('shortcut.noTrip')}
          action={{ label: t('shortcut.plan'), onPress: () => navigation.replace('TripEditor') }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
