import { recordPayment, type Transfer } from '@stopfolio/core/budget/settlement';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/AmountField';
import { ModalSheet } from '../../components/ModalSheet';
import { PillButton } from '../../components/PillButton';
import { useDiscardQuestion } from '../../components/Question';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useServices } from '../../services/useServices';

export interface PaymentSheetProps {
  title: string;
  trip: Trip;
  transfer: Transfer;
  onClose: () => void;
}

export function PaymentSheet({ title, trip, transfer, onClose }: PaymentSheetProps): ReactNode {
  const { t } = useTranslation('budget');
  const { store } = useServices();
  const form = useEditorForm({
    draftKey: null,
    initialValues: transfer,
    errorNamespace: 'budget',
    save: values => recordPayment(store, trip, values),
    onSaved: onClose,
  });
  const { questionSheet, confirmLeaving } = useDiscardQuestion(form);
  const amountField = form.bindField('amount');
  return (
    <ModalSheet
      title={title}
      onClose={() => confirmLeaving(onClose)}
      footer={
        <PillButton
          label={t('settle.recordPayment')}
          isBusy={form.isSaving}
          onPress={form.submitForm}
        />
      }>
      <AmountField
        {...amountField}
        label={t('settle.paidAmount', { currency: trip.data.homeCurrency })}
        help={t('settle.paidAmountHelp')}
        error={amountField.error ?? form.errorMessage}
        onSubmitEditing={form.submitForm}
      />
      {questionSheet}
    </ModalSheet>
  );
}
