import { setCardCancelled } from '@stopfolio/core/cards/cancellation';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { showSnackbar } from '../../../hooks/useSnackbarStore';
import { useServices } from '../../../services/useServices';

/** Returns a function that marks the card as cancelled or as booked, and offers Undo. */
export function useSetCancelled(cardId: string): (cancelled: boolean) => Promise<void> {
  const { t } = useTranslation(['cards', 'common']);
  const { store } = useServices();
  const undoChange = useAction((cancelled: boolean) => setCardCancelled(store, cardId, !cancelled));
  return useAction(async (cancelled: boolean) => {
    await setCardCancelled(store, cardId, cancelled);
    showSnackbar({
      text: t(cancelled ? 'cancellation.marked' : 'cancellation.restored'),
      action: { label: t('common:undo'), onPress: () => undoChange(cancelled) },
    });
  });
}
