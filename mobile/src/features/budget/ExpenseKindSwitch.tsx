import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedSwitch } from '../../components/SegmentedSwitch';
import type { ExpenseFormProps } from './expenseForm';

export function ExpenseKindSwitch({ form }: Pick<ExpenseFormProps, 'form'>): ReactNode {
  const { t } = useTranslation('budget');
  return (
    <SegmentedSwitch
      label={t('editor.kind')}
      options={[
        { value: 'expense', label: t('expense') },
        { value: 'refund', label: t('refund') },
      ]}
      value={form.values.isRefund ? 'refund' : 'expense'}
      onChange={value => form.setValues({ isRefund: value === 'refund' })}
    />
  );
}
