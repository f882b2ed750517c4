import { removeSign } from '@stopfolio/core/budget/expenseDraft';
import { getPartText, parseSplitDraft } from '@stopfolio/core/budget/parseSplitDraft';
import { calculateShares, isShared } from '@stopfolio/core/budget/splitAmount';
import { parseDecimal, serializeMinorUnits } from '@stopfolio/core/foundation/money/exactDecimal';
import { SPLIT_METHODS } from '@stopfolio/core/records/budgetDeclarations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/AmountField';
import { AppText } from '../../components/AppText';
import { ChipField } from '../../components/ChipField';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import type { ExpenseFieldGroupProps } from './expenseForm';
import { ItemFields } from './ItemFields';

/** The method of the split, what it needs, and each participant's resulting share. */
export function UnequalSplitFields({ form, context, preview }: ExpenseFieldGroupProps): ReactNode {
  const { t } = useTranslation(['budget', 'fields']);
  const formatMoney = useMoneyFormatter();
  const { values } = form;
  const { splitMethod, splitParts, currency } = values;
  const participants = context.budget.travelers.filter(({ id }) => values.splitAmong.includes(id));
  const { remainder, issues } = parseSplitDraft(values, preview.amount);
  const shares = new Map(
    issues.length === 0 && isShared(preview)
      ? calculateShares(parseDecimal(preview.amount), currency, preview)
      : [],
  );
  const formatShare = (travelerId: string): string =>
    shares.has(travelerId)
      ? formatMoney(serializeMinorUnits(shares.get(travelerId) ?? 0n, currency), currency)
      : '';
  const setPart = (travelerId: string, value: string): void =>
    form.setValues({
      splitParts: [
        ...splitParts.filter(part => part.travelerId !== travelerId),
        { travelerId, value },
      ],
    });
  const error =
    issues.length > 0 && form.bindField(splitMethod === 'items' ? 'items' : 'splitParts').error;
  const remainderText =
    splitMethod !== 'equal' &&
    splitMethod !== 'shares' &&
    Number(remainder) !== 0 &&
    (splitMethod !== 'items' || issues.length === 0) &&
    t(
      `split.${splitMethod === 'items' ? 'itemRemainder' : 'remainder'}.${Number(remainder) > 0 ? 'under' : 'over'}`,
      {
        amount:
          splitMethod === 'percentages'
            ? t('split.percent', { value: Math.abs(Number(remainder)) })
            : formatMoney(removeSign(remainder), currency),
      },
    );
  return (
    <>
      <ChipField
        label={t('fields:expense.splitMethod')}
        options={SPLIT_METHODS.map(value => ({ value, label: t(`split.methods.${value}`) }))}
        value={splitMethod}
        onChange={method =>
          method !== splitMethod && form.setValues({ splitMethod: method, splitParts: [] })
        }
      />
      {splitMethod === 'items' && <ItemFields form={form} participants={participants} />}
      {splitMethod !== 'equal' &&
        participants.map(({ id, data: { name } }) =>
          splitMethod === 'items' ? (
            <Row key={id} wraps justify="space-between" testID="item-share">
              <AppText variant="label">{name}</AppText>
              <AppText variant="code">{formatShare(id)}</AppText>
            </Row>
          ) : (
            <AmountField
              key={id}
              label={t(`split.parts.${splitMethod}`, { name })}
              help={splitMethod === 'amounts' ? undefined : formatShare(id)}
              placeholder="0"
              value={getPartText(values, id)}
              onChange={value => setPart(id, value)}
            />
          ),
        )}
      {remainderText || error ? (
        <Notice
          tone={error ? 'danger' : undefined}
          message={[error, remainderText].filter(Boolean).join(' ')}
        />
      ) : null}
    </>
  );
}
