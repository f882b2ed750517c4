import { moveCard, revertCardMove } from '@stopfolio/core/cards/saveCard';
import type { Card, Trip } from '@stopfolio/core/records/recordTypes';
import { sortTrips } from '@stopfolio/core/records/tripProgress';
import Luggage from 'lucide-react-native/icons/luggage';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { ModalSheet } from '../../../components/ModalSheet';
import { runAfterSheetCloses } from '../../../components/ModalSheet/runAfterSheetCloses';
import { showUndoSnackbar } from '../../../hooks/useSnackbarStore';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAction } from '../../../hooks/useAction';
import { useToday } from '../../../hooks/useCurrentTime';
import { useRecords } from '../../../hooks/useStoreQuery';
import { useServices } from '../../../services/useServices';

export interface MoveCardSheetProps {
  card: Card;
  onMoved?: () => void;
  onClose: () => void;
}

export function MoveCardSheet({ card, onMoved, onClose }: MoveCardSheetProps): ReactNode {
  const { t } = useTranslation('cards');
  const { store } = useServices();
  const { formatDateRange } = useFormatters();
  const today = useToday();
  const otherTrips = useRecords('trip')?.filter(trip => trip.id !== card.data.tripId);
  const undoMove = useAction(() => revertCardMove(store, card));
  const moveToTrip = useAction(async (trip: Trip) => {
    await moveCard(store, card, trip.id);
    onMoved?.();
    showUndoSnackbar(t('view.moved', { name: trip.data.name }), undoMove);
  });
  return (
    <ModalSheet title={t('view.move')} onClose={onClose}>
      {otherTrips?.length === 0 && <AppText color="textSecondary">{t('view.noOtherTrip')}</AppText>}
      {sortTrips(otherTrips ?? [], today).map(trip => (
        <ListRow
          key={trip.id}
          icon={Luggage}
          title={trip.data.name}
          caption={formatDateRange(trip.data.startDate, trip.data.endDate)}
          onPress={() => {
            onClose();
            runAfterSheetCloses(() => moveToTrip(trip));
          }}
        />
      ))}
    </ModalSheet>
  );
}
