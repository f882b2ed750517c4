import { copyPackingList, countPackingItemsByTrip } from '@stopfolio/core/packing/packingList';
import Copy from 'lucide-react-native/icons/copy';
import Luggage from 'lucide-react-native/icons/luggage';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { PillButton } from '../../components/PillButton';
import { showSnackbar } from '../../hooks/useSnackbarStore';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../services/useServices';

export interface CopyListButtonProps {
  tripId: string;
}

export function CopyListButton({ tripId }: CopyListButtonProps): ReactNode {
  const { t } = useTranslation('packing');
  const { store } = useServices();
  const [sourceActions, setSourceActions] = useState<SheetAction[]>([]);
  const copyList = useAction(async (sourceTripId: string) =>
    showSnackbar({
      text: t('copy.done', { count: await copyPackingList(store, sourceTripId, tripId) }),
    }),
  );
  const showSources = useAction(async () => {
    const [trips, itemCounts] = await Promise.all([
      store.listRecords('trip'),
      countPackingItemsByTrip(store),
    ]);
    const sourceTrips = trips.filter(({ id }) => id !== tripId && itemCounts[id]);
    setSourceActions(
      sourceTrips.map(({ id, data }) => ({
        icon: Luggage,
        label: data.name,
        description: t('copy.itemCount', { count: itemCounts[id] ?? 0 }),
        onPress: () => copyList(id),
      })),
    );
    if (sourceTrips.length === 0) {
      showSnackbar({ text: t('copy.none') });
    }
  });
  return (
    <>
      <PillButton variant="text" icon={Copy} label={t('copy.action')} onPress={showSources} />
      {sourceActions.length > 0 && (
        <ActionSheet
          title={t('copy.action')}
          actions={sourceActions}
          onClose={() => setSourceActions([])}
        />
      )}
    </>
  );
}
