import { setCardCancelled } from '@stopfolio/core/cards/cancellation';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { showUndoSnackbar } from '../../../hooks/useSnackbarStore';
import { useServices } from '../../../services/useServices';

/** Returns a function that marks the card as cancelled or as booked, and offers Undo. */
export function useSetCancelled(cardId: string): (cancelled: boolean) => Promise<void> {
  const { t } = useTranslation('cards');
  const { store } = useServices();
  const undoChange = useAction((cancelled: boolean) => setCardCancelled(store, cardId, !cancelled));
  return useAction(async (cancelled: boolean) => {
    await setCardCancelled(store, cardId, cancelled);
    showUndoSnackbar(t(cancelled ? 'cancellation.marked' : 'cancellation.restored'), () =>
      undoChange(cancelled),
    );
  });
}
