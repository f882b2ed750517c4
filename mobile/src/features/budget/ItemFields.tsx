import type { ExpenseDraft } from '@stopfolio/core/budget/expenseDraft';
import { parseAmountInput } from '@stopfolio/core/foundation/money/parseAmountInput';
import type { Traveler } from '@stopfolio/core/records/recordTypes';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AmountField } from '../../components/AmountField';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { FilterChip } from '../../components/FilterChip';
import { IconButton } from '../../components/IconButton';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { TextField } from '../../components/TextField';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import type { ExpenseFormProps } from './expenseForm';

type Item = ExpenseDraft['items'][number];

const EMPTY_ITEM: Item = { name: '', amount: '', travelerIds: [] };

export interface ItemFieldsProps extends Pick<ExpenseFormProps, 'form'> {
  participants: Traveler[];
}

/** The lines of the bill, each with the travelers who had it. */
export function ItemFields({ form, participants }: ItemFieldsProps): ReactNode {
  const { t } = useTranslation('budget', { keyPrefix: 'items' });
  const formatMoney = useMoneyFormatter();
  const { currency } = form.values;
  const [isEditing, setIsEditing] = useState(form.values.items.length === 0);
  const items = form.values.items.length > 0 ? form.values.items : [EMPTY_ITEM];
  const changeItem = (index: number, patch: Partial<Item> | null): void =>
    form.setValues({
      items: items.flatMap((item, itemIndex) =>
        itemIndex !== index ? item : patch ? { ...item, ...patch } : [],
      ),
    });
  return (
    <>
      <AppText variant="help">{t('help')}</AppText>
      {items.map(({ name, amount, travelerIds }, index) => {
        const label = t('name', { number: index + 1 });
        const parsedAmount = parseAmountInput(amount, currency).amount;
        return (
          <Column key={index} gap="xs" role="group" aria-label={name || label}>
            {isEditing ? (
              <Row align="flex-end">
                <Column style={styles.name}>
                  <TextField
                    label={label}
                    value={name}
                    onChange={text => changeItem(index, { name: text })}
                  />
                </Column>
                <Column fills>
                  <AmountField
                    label={t('amount')}
                    value={amount}
                    onChange={text => changeItem(index, { amount: text })}
                  />
                </Column>
              </Row>
            ) : (
              <Row align="flex-start">
                <Column fills>
                  <AppText variant="rowTitle">{name || label}</AppText>
                </Column>
                <AppText variant="caption">
                  {parsedAmount ? formatMoney(parsedAmount, currency) : amount}
                </AppText>
              </Row>
            )}
            <Row wraps gap="xs">
              {participants.map(({ id, data }) => (
                <FilterChip
                  key={id}
                  label={data.name}
                  isSelected={travelerIds.includes(id)}
                  onPress={() =>
                    changeItem(index, {
                      travelerIds: travelerIds.includes(id)
                        ? travelerIds.filter(other => other !== id)
                        : [...travelerIds, id],
                    })
                  }
                />
              ))}
              {isEditing && (
                <IconButton
                  icon={Trash}
                  tone="neutral"
                  label={t('remove', { name: name || label })}
                  onPress={() => changeItem(index, null)}
                />
              )}
            </Row>
          </Column>
        );
      })}
      <PillButton
        variant="text"
        icon={isEditing ? Plus : Pencil}
        label={t(isEditing ? 'add' : 'correct')}
        onPress={() =>
          isEditing ? form.setValues({ items: [...items, EMPTY_ITEM] }) : setIsEditing(true)
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ name: { flex: 1.5 } });
