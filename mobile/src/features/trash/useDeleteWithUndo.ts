import {
  deleteRecord,
  restoreRecord,
  type TypedRecordKey,
} from '@stopfolio/core/trash/deleteRecord';
import { useTranslation } from 'react-i18next';
import { showUndoSnackbar } from '../../hooks/useSnackbarStore';
import { useServices } from '../../services/useServices';
import { useAction } from '../../hooks/useAction';

/** Moves a record to "Recently deleted", calls `onDeleted` and offers Undo. */
export function useDeleteWithUndo(): (
  record: TypedRecordKey,
  onDeleted?: () => void,
) => Promise<void> {
  const { t } = useTranslation();
  const { store } = useServices();
  const undoDelete = useAction((record: TypedRecordKey) => restoreRecord(store, record));
  return useAction(async (record: TypedRecordKey, onDeleted?: () => void) => {
    const linkedRecords = await deleteRecord(store, record);
    onDeleted?.();
    showUndoSnackbar(
      linkedRecords.length > 0
        ? t('deletedWithReceipt')
        : t('deletedMessage', { kind: t(`recordTypes.${record.type}`) }),
      () => undoDelete(record),
    );
  });
}
