import { changeConversion } from '@stopfolio/core/budget/changeConversion';
import { findEffectiveRate, getHomeAmount } from '@stopfolio/core/budget/convertExpense';
import { getQuotedPair } from '@stopfolio/core/rates/rateQuotes';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/AmountField';
import { FieldRow } from '../../components/FieldRow';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { useRateFormatter } from '../rates/useRateFormatter';
import type { ExpenseFieldGroupProps } from './expenseForm';

/** The value of a foreign expense in the home currency, with fields to correct it. */
export function ConversionFields({ form, context, preview }: ExpenseFieldGroupProps): ReactNode {
  const { t } = useTranslation('budget');
  const formatMoney = useMoneyFormatter();
  const formatRate = useRateFormatter();
  const { currency, rateQuote, chargedHomeAmount } = form.values;
  const { homeCurrency } = context.budget;
  const homeAmount = getHomeAmount(preview, context.budget);
  const rate = findEffectiveRate(preview, context.budget);
  const [showsFields, setShowsFields] = useState(false);
  if (!showsFields && (homeAmount === null || rateQuote || chargedHomeAmount)) {
    setShowsFields(true);
  }
  return (
    <>
      {homeAmount === null ? (
        <Notice tone="warning" message={t('editor.noRate', { currency })} />
      ) : (
        <ListRow
          icon={ArrowRightLeft}
          title={formatMoney(homeAmount, homeCurrency)}
          caption={rate && formatRate(rate, currency, homeCurrency)}
          action={
            !showsFields && (
              <PillButton
                variant="text"
                label={t('editor.adjustRate')}
                onPress={() => setShowsFields(true)}
              />
            )
          }
        />
      )}
      {showsFields && (
        <FieldRow>
          <AmountField
            label={t('editor.rate', { ...getQuotedPair(currency, homeCurrency) })}
            help={t('editor.rateHelp')}
            {...form.bindField('rateQuote')}
            onChange={text =>
              form.setValues(changeConversion(form.values, { rateQuote: text }, context))
            }
          />
          <AmountField
            label={t('editor.charged', { homeCurrency })}
            help={t('editor.chargedHelp')}
            {...form.bindField('chargedHomeAmount')}
          />
        </FieldRow>
      )}
    </>
  );
}
