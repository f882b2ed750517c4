import type { Trip } from '@stopfolio/core/records/recordTypes';
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { RecordPlaceholder } from '../../components/RecordPlaceholder';
import { Screen } from '../../components/Screen';
import { useFormatters } from '../../format/useFormatters';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useIsWide } from '../../hooks/useIsWide';
import { useRecord } from '../../hooks/useStoreQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { TripTabs } from './TripTabs';
import { useTripProgressText } from './useTripProgressText';

export interface TripDetailScreenProps {
  tripId: string;
}

export function TripDetailScreen({ tripId }: TripDetailScreenProps): ReactNode {
  const trip = useRecord('trip', tripId);
  return trip ? <TripDetail trip={trip} /> : <RecordPlaceholder isMissing={trip === null} />;
}

function TripDetail({ trip }: { trip: Trip }): ReactNode {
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
          ? `${progressText} · ${formatDateRange(trip.data.startDate, trip.data.endDate)}`
          : progressText
      }
      actions={
        <>
          {isWide && actions.map(action => <IconButton key={action.label} {...action} />)}
          <IconButton icon={Ellipsis} label={t('menu.title')} onPress={() => setIsMenuOpen(true)} />
        </>
      }>
      <TripTabs trip={trip} />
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
