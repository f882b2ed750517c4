import type { RecordKey } from '@stopfolio/core/records/recordTypes';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { showSnackbar } from '../../hooks/useSnackbarStore';
import { useServices } from '../../services/useServices';

/** Returns a function that shows `text` with an Undo, which deletes the added `records`. */
export function useAdditionUndo(): (text: string, records: RecordKey[]) => void {
  const { t } = useTranslation();
  const { store } = useServices();
  const deleteRecords = useAction((records: RecordKey[]) =>
    store.runTransaction(transaction =>
      Promise.all(records.map(record => transaction.setDeleted(record, true))),
    ),
  );
  return (text, records) =>
    showSnackbar({ text, action: { label: t('undo'), onPress: () => deleteRecords(records) } });
}
