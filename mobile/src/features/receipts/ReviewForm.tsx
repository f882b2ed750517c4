import { listExpenseDoubts } from '@stopfolio/core/budget/amountDoubts';
import {
  removeSign,
  type ExpenseContext,
  type ExpenseDraft,
} from '@stopfolio/core/budget/expenseDraft';
import {
  createReceiptDraft,
  saveReceiptExpense,
} from '@stopfolio/core/extraction/receipts/scans/receiptExpense';
import type { ReceiptScan } from '@stopfolio/core/extraction/receipts/scans/receiptScans';
import type { Expense } from '@stopfolio/core/records/recordTypes';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../../components/EditorScreen';
import { IconButton } from '../../components/IconButton';
import { showSnackbar } from '../../hooks/useSnackbarStore';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { useToday } from '../../hooks/useCurrentTime';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useServices } from '../../services/useServices';
import { ExpenseFields } from '../budget/ExpenseFields';
import { ExpenseKindSwitch } from '../budget/ExpenseKindSwitch';
import { useAmountQuestion } from '../budget/useAmountQuestion';
import { DuplicateNotice } from './DuplicateNotice';
import { FieldHighlight } from './FieldHighlight';
import { listReceiptMarks, listUncheckedFields } from './receiptMarks';
import { ReceiptPane } from './ReceiptPane';
import { ReviewLayout } from './ReviewLayout';
import { useScanActions } from './useScanActions';
import { REVIEW_DRAFT_PREFIX } from './useScanBatch';

export interface ReviewFormProps {
  scan: ReceiptScan;
  context: ExpenseContext;
  /** Called once the scan is saved or discarded. */
  onFinished: () => void;
}

export function ReviewForm({ scan, context, onFinished }: ReviewFormProps): ReactNode {
  const { t } = useTranslation('receipts');
  const { store, adapters } = useServices();
  const formatMoney = useMoneyFormatter();
  const today = useToday();
  const [initialValues] = useState(() => createReceiptDraft(scan.receipt, context, today));
  const { questionSheet, confirmAmounts } = useAmountQuestion();
  const form = useEditorForm<ExpenseDraft, Expense>({
    draftKey: REVIEW_DRAFT_PREFIX + scan.id,
    initialValues,
    errorNamespace: 'budget',
    save: async draft =>
      (await confirmAmounts(locale =>
        listExpenseDoubts(draft, context.budget.homeCurrency, locale),
      ))
        ? saveReceiptExpense(store, adapters, { scan, draft, context, defaultTitle: t('receipt') })
        : null,
    onSaved({ data }) {
      showSnackbar({
        text: t('review.saved', { amount: formatMoney(data.amount, data.currency) }),
      });
      onFinished();
    },
  });
  const { handleDiscard } = useScanActions(scan, () => {
    form.discardChanges();
    onFinished();
  });

  const uncheckedFields = listUncheckedFields(scan.receipt, initialValues, form.values);
  const kindSwitch = <ExpenseKindSwitch form={form} />;
  return (
    <EditorScreen
      width="wide"
      title={t('review.title')}
      form={form}
      actions={<IconButton icon={Trash} label={t('actions.discard')} onPress={handleDiscard} />}>
      <DuplicateNotice draft={form.values} context={context} />
      <ReviewLayout
        pane={
          <ReceiptPane
            scan={scan}
            marks={listReceiptMarks(scan.receipt, form.values.amount, uncheckedFields)}
            onPickAmount={amount => form.setValues({ amount: removeSign(amount) })}
          />
        }>
        {initialValues.isRefund && kindSwitch}
        <ExpenseFields
          form={form}
          context={context}
          decorateField={(name, field) => (
            <FieldHighlight
              isActive={uncheckedFields.some(
                unchecked => unchecked === (name === 'amount' ? 'total' : name),
              )}>
              {field}
            </FieldHighlight>
          )}
        />
        {!initialValues.isRefund && kindSwitch}
      </ReviewLayout>
      {questionSheet}
    </EditorScreen>
  );
}
