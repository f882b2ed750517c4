import { changeConversion } from '@stopfolio/core/budget/changeConversion';
import { parseExpenseDraft } from '@stopfolio/core/budget/parseExpenseDraft';
import { listTripCurrencies } from '@stopfolio/core/rates/tripCurrencies';
import type { Expense } from '@stopfolio/core/records/recordTypes';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/AmountField';
import { CurrencyField } from '../../components/CurrencyField';
import { DateField } from '../../components/DateField';
import { FieldRow } from '../../components/FieldRow';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { TextField } from '../../components/TextField';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { PlainFieldInputs } from '../records/PlainFieldInputs';
import { CategoryField } from './CategoryField';
import { ConversionFields } from './ConversionFields';
import type { ExpenseFormProps } from './expenseForm';
import { SplitFields } from './SplitFields';

export type DecoratedFieldName =
  'amount' | 'currency' | 'merchant' | 'date' | 'category' | 'tax' | 'tip';

export interface ExpenseFieldsProps extends ExpenseFormProps {
  storedExpense?: Expense | null;
  autoFocus?: boolean;
  /** Wraps a field, as the receipt review does to highlight an uncertain one. */
  decorateField?: (name: DecoratedFieldName, field: ReactNode) => ReactNode;
}

/** The panels of the expense form, without attachments. */
export function ExpenseFields({
  form,
  context,
  storedExpense = null,
  autoFocus,
  decorateField = (_name, field) => field,
}: ExpenseFieldsProps): ReactNode {
  const { t } = useTranslation(['budget', 'fields']);
  const formatMoney = useMoneyFormatter();
  const { values } = form;
  const [showsDetails, setShowsDetails] = useState(false);
  if (!showsDetails && (values.tax || values.tip || values.notes)) {
    setShowsDetails(true);
  }
  const preview = parseExpenseDraft(values, context, storedExpense).data;
  return (
    <>
      <Panel>
        <FieldRow>
          {decorateField(
            'amount',
            <AmountField
              label={t(values.isRefund ? 'editor.refundAmount' : 'fields:expense.amount')}
              placeholder="0"
              help={Number(preview.amount) ? formatMoney(preview.amount, values.currency) : ''}
              autoFocus={autoFocus}
              {...form.bindField('amount')}
              onChange={amount => form.setValues(changeConversion(values, { amount }, context))}
            />,
          )}
          {decorateField(
            'currency',
            <CurrencyField
              label={t('fields:expense.currency')}
              suggestedCodes={listTripCurrencies(context.trip, context.stops)}
              {...form.bindField('currency')}
              onChange={currency => form.setValues(changeConversion(values, { currency }, context))}
            />,
          )}
        </FieldRow>
        {values.currency !== context.budget.homeCurrency && (
          <ConversionFields form={form} context={context} preview={preview} />
        )}
        <FieldRow>
          {decorateField(
            'merchant',
            <TextField
              label={t('fields:expense.merchant')}
              placeholder={t('editor.merchantPlaceholder')}
              {...form.bindField('merchant')}
            />,
          )}
          {decorateField(
            'date',
            <DateField
              label={t('fields:expense.date')}
              highlightedRange={context.trip.data}
              {...form.bindField('date')}
            />,
          )}
        </FieldRow>
        {decorateField(
          'category',
          <CategoryField label={t('fields:expense.category')} {...form.bindField('category')} />,
        )}
      </Panel>
      <SplitFields
        isStored={storedExpense !== null}
        form={form}
        context={context}
        preview={preview}
      />
      {showsDetails ? (
        <Panel>
          <FieldRow>
            {decorateField(
              'tax',
              <AmountField label={t('fields:expense.tax')} {...form.bindField('tax')} />,
            )}
            {decorateField(
              'tip',
              <AmountField label={t('fields:expense.tip')} {...form.bindField('tip')} />,
            )}
          </FieldRow>
          <PlainFieldInputs type="expense" section="details" bindField={form.bindField} />
        </Panel>
      ) : (
        <PillButton
          variant="text"
          icon={Plus}
          label={t('editor.showDetails')}
          onPress={() => setShowsDetails(true)}
        />
      )}
    </>
  );
}
