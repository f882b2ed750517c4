import { listExpenseDoubts } from '@stopfolio/core/budget/amountDoubts';
import {
  convertExpenseToDraft,
  createExpenseDraft,
  getDefaultExpenseDate,
  type ExpenseContext,
  type ExpenseDraft,
} from '@stopfolio/core/budget/expenseDraft';
import { saveExpense } from '@stopfolio/core/budget/saveExpense';
import { isImageAttachment } from '@stopfolio/core/records/attachment';
import type { Expense, Trip } from '@stopfolio/core/records/recordTypes';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../../components/EditorScreen';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { RecordPlaceholder } from '../../components/RecordPlaceholder';
import { useAmountQuestion } from '../../features/budget/useAmountQuestion';
import { ImageViewerModal } from '../../features/media/ImageViewerModal';
import { useToday } from '../../hooks/useCurrentTime';
import { useDeleteWithUndo } from '../../features/trash/useDeleteWithUndo';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useOpenedRecord, useRecord } from '../../hooks/useStoreQuery';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useServices } from '../../services/useServices';
import { AttachmentsField } from '../../features/capture/AttachmentsField';
import { ConflictNotice } from '../../features/trash/ConflictNotice';
import { ExpenseFields } from '../../features/budget/ExpenseFields';
import { ExpenseKindSwitch } from '../../features/budget/ExpenseKindSwitch';
import { useExpenseContext } from '../../features/budget/useBudget';

export interface ExpenseEditorScreenProps {
  tripId: string;
  expenseId?: string;
}

export function ExpenseEditorScreen({ tripId, expenseId }: ExpenseEditorScreenProps): ReactNode {
  const trip = useOpenedRecord('trip', tripId);
  return trip ? (
    <ExpenseLoader trip={trip} expenseId={expenseId} />
  ) : (
    <RecordPlaceholder isMissing={trip === null} />
  );
}

function ExpenseLoader({ trip, expenseId }: { trip: Trip; expenseId?: string }): ReactNode {
  const context = useExpenseContext(trip);
  const expense = useOpenedRecord('expense', expenseId);
  return context && (expense || !expenseId) ? (
    <ExpenseEditor key={expenseId} context={context} expense={expense ?? null} />
  ) : (
    <RecordPlaceholder isMissing={Boolean(expenseId) && expense === null} />
  );
}

interface ExpenseEditorProps {
  context: ExpenseContext;
  expense: Expense | null;
}

function ExpenseEditor({ context, expense }: ExpenseEditorProps): ReactNode {
  const { t } = useTranslation('budget');
  const navigation = useAppNavigation();
  const { store } = useServices();
  const today = useToday();
  const deleteWithUndo = useDeleteWithUndo();
  const receipt = useRecord('document', expense?.data.receiptDocId);
  const receiptImages = receipt?.data.pages.filter(isImageAttachment) ?? [];
  const [openedMediaId, setOpenedMediaId] = useState<string>();
  const openedImage = receiptImages.find(({ mediaId }) => mediaId === openedMediaId);
  const { questionSheet, confirmAmounts } = useAmountQuestion();
  const form = useEditorForm<ExpenseDraft, Expense>({
    draftKey: `expense:${expense?.id ?? `new:${context.trip.id}`}`,
    initialValues: expense
      ? convertExpenseToDraft(expense, context.budget.homeCurrency)
      : createExpenseDraft(context, getDefaultExpenseDate(context.trip, today)),
    base: expense,
    errorNamespace: 'budget',
    save: async (draft, base) =>
      (await confirmAmounts(locale =>
        listExpenseDoubts(draft, context.budget.homeCurrency, locale),
      ))
        ? store.runTransaction(transaction => saveExpense(transaction, draft, context, base))
        : null,
    onSaved: () => navigation.goBack(),
  });

  function leaveDeletedExpense(): void {
    form.discardChanges();
    navigation.goBack();
  }

  const kind = form.values.isRefund ? 'refund' : 'expense';
  return (
    <EditorScreen
      title={t(`editor.${expense ? 'editTitle' : 'newTitle'}.${kind}`)}
      form={form}
      actions={
        expense && (
          <IconButton
            icon={Trash}
            label={t('editor.delete')}
            onPress={() => deleteWithUndo(expense, leaveDeletedExpense)}
          />
        )
      }>
      {expense && <ConflictNotice recordId={expense.id} />}
      <ExpenseKindSwitch form={form} />
      <ExpenseFields form={form} context={context} storedExpense={expense} autoFocus={!expense} />
      {receipt && (
        <Panel isList>
          <ListRow
            icon={ReceiptText}
            title={t('editor.openReceipt')}
            caption={receipt.data.title}
            onPress={() =>
              receiptImages[0]
                ? setOpenedMediaId(receiptImages[0].mediaId)
                : navigation.navigate('DocumentDetail', { documentId: receipt.id })
            }
          />
        </Panel>
      )}
      <AttachmentsField {...form.bindField('attachments')} />
      {openedImage && (
        <ImageViewerModal images={receiptImages} image={openedImage} onChange={setOpenedMediaId} />
      )}
      {questionSheet}
    </EditorScreen>
  );
}
