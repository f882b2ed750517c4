import type { RecordKey } from '@stopfolio/core/records/recordTypes';
import { useAction } from '../../hooks/useAction';
import { showUndoSnackbar } from '../../hooks/useSnackbarStore';
import { useServices } from '../../services/useServices';

/** Returns a function that shows `text` with an Undo, which deletes the added `records`. */
export function useAdditionUndo(): (text: string, records: RecordKey[]) => void {
  const { store } = useServices();
  const deleteRecords = useAction((records: RecordKey[]) =>
    store.runTransaction(transaction =>
      Promise.all(records.map(record => transaction.setDeleted(record, true))),
    ),
  );
  return (text, records) => showUndoSnackbar(text, () => deleteRecords(records));
}
