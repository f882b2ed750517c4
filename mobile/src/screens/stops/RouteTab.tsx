import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/EmptyState';
import { FloatingAddButton } from '../../components/FloatingAddButton';
import { LoadingState } from '../../components/LoadingState';
import { Row } from '../../components/Row';
import { ScrollContent } from '../../components/ScrollContent';
import { useIsWide } from '../../hooks/useIsWide';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { RouteMap } from '../../features/maps/RouteMap';
import type { TripTabProps } from '../../routes/tripTabs';
import { StopList } from '../../features/stops/StopList';
import { useStops } from '../../features/stops/useStops';

export function RouteTab({ trip }: TripTabProps): ReactNode {
  const { t } = useTranslation('trips');
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const stops = useStops(trip.id);
  const addAction = {
    label: t('stops.add'),
    onPress: () => navigation.navigate('StopEditor', { tripId: trip.id }),
  };
  if (!stops) {
    return <LoadingState />;
  }
  if (stops.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon={MapPin}
          title={t('stops.emptyTitle')}
          message={t('stops.emptyMessage')}
          action={{ ...addAction, icon: Plus }}
        />
      </ScrollContent>
    );
  }
  const Layout = isWide ? Row : Column;
  return (
    <GestureHandlerRootView>
      <ScrollContent>
        <Layout gap="md" align={isWide ? 'flex-start' : undefined}>
          <Column fills={isWide}>
            <RouteMap trip={trip} stops={stops} />
          </Column>
          <Column fills={isWide}>
            <StopList trip={trip} stops={stops} />
          </Column>
        </Layout>
      </ScrollContent>
      <FloatingAddButton {...addAction} />
    </GestureHandlerRootView>
  );
}
