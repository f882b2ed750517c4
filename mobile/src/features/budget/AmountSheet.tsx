import type { AmountDoubt } from '@stopfolio/core/budget/amountDoubts';
import type { ReactNode } from 'react';
import { AmountField } from '../../components/AmountField';
import { ModalSheet } from '../../components/ModalSheet';
import { PillButton } from '../../components/PillButton';
import { useDiscardQuestion } from '../../components/Question';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useAmountQuestion } from './useAmountQuestion';

export interface AmountSheetProps {
  title: string;
  label: string;
  help: string;
  saveLabel: string;
  initialAmount: string;
  listDoubts: (text: string, locale: string) => AmountDoubt[];
  saveAmount: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for one amount. */
export function AmountSheet({
  title,
  label,
  help,
  saveLabel,
  initialAmount,
  listDoubts,
  saveAmount,
  onClose,
}: AmountSheetProps): ReactNode {
  const amountQuestion = useAmountQuestion();
  const form = useEditorForm({
    draftKey: null,
    initialValues: { amount: initialAmount },
    errorNamespace: 'budget',
    save: async ({ amount }) =>
      (await amountQuestion.confirmAmounts(locale => listDoubts(amount, locale)))
        ? saveAmount(amount)
        : null,
    onSaved: onClose,
  });
  const { questionSheet, confirmLeaving } = useDiscardQuestion(form);
  const amountField = form.bindField('amount');
  return (
    <ModalSheet
      title={title}
      onClose={() => confirmLeaving(onClose)}
      footer={<PillButton label={saveLabel} isBusy={form.isSaving} onPress={form.submitForm} />}>
      <AmountField
        {...amountField}
        label={label}
        help={help}
        error={amountField.error ?? form.errorMessage}
        onSubmitEditing={form.submitForm}
      />
      {questionSheet}
      {amountQuestion.questionSheet}
    </ModalSheet>
  );
}
