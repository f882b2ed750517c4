import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { RecordPlaceholder } from '../../components/RecordPlaceholder';
import { Screen } from '../../components/Screen';
import { useFormatters } from '../../hooks/useFormatters';
import { useDeleteWithUndo } from '../../features/trash/useDeleteWithUndo';
import { useIsWide } from '../../hooks/useIsWide';
import { useRecord } from '../../hooks/useStoreQuery';
import { useAppNavigation } from '../../routes/useAppNavigation';
import type { TripTabProps } from '../../routes/tripTabs';
import { useTripProgressText } from '../../features/trips/useTripProgressText';
import { ConflictNotice } from '../../features/trash/ConflictNotice';
import { spacing } from '../../theme/tokens';

export interface TripDetailScreenProps {
  tripId: string;
  /** The tab navigator, drawn under the trip's header. */
  Tabs: ComponentType<TripTabProps>;
}

export function TripDetailScreen({ tripId, Tabs }: TripDetailScreenProps): ReactNode {
  const trip = useRecord('trip', tripId);
  return trip ? (
    <TripDetail trip={trip}>
      <Tabs trip={trip} />
    </TripDetail>
  ) : (
    <RecordPlaceholder isMissing={trip === null} />
  );
}

function TripDetail({ trip, children }: { trip: Trip; children: ReactNode }): ReactNode {
  const { t } = useTranslation(['trips', 'common']);
  const navigation = useAppNavigation();
  const { formatDateRange } = useFormatters();
  const isWide = useIsWide();
  const progressText = useTripProgressText(trip);
  const deleteWithUndo = useDeleteWithUndo();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const actions = [
    { label: t('common:search'), icon: Search, onPress: () => navigation.navigate('Search') },
    {
      label: t('editor.editTitle'),
      icon: Pencil,
      onPress: () => navigation.navigate('TripEditor', { tripId: trip.id }),
    },
    {
      label: t('menu.share'),
      icon: Share,
      onPress: () => navigation.navigate('ShareTrip', { tripId: trip.id }),
    },
  ];
  const deleteAction = {
    label: t('menu.delete'),
    icon: Trash,
    isDestructive: true,
    onPress: () => deleteWithUndo(trip, navigation.popToTop),
  };
  return (
    <Screen
      width="full"
      title={trip.data.name}
      subtitle={
        isWide
          ? joinCaptionParts(progressText, formatDateRange(trip.data.startDate, trip.data.endDate))
          : progressText
      }
      actions={
        <>
          {isWide && actions.map(action => <IconButton key={action.label} {...action} />)}
          <IconButton icon={Ellipsis} label={t('menu.title')} onPress={() => setIsMenuOpen(true)} />
        </>
      }>
      <ConflictNotice recordId={trip.id} style={styles.notice} />
      {children}
      {isMenuOpen && (
        <ActionSheet
          title={t('menu.title')}
          actions={[...actions, deleteAction]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
