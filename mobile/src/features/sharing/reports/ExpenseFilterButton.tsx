import type { ExpenseFilter } from '@stopfolio/core/exchange/reports/buildExpenseReport';
import { EXPENSE_CATEGORIES } from '@stopfolio/core/records/budgetDeclarations';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipField } from '../../../components/ChipField';
import { DateRangeField } from '../../../components/DateField';
import { IconButton } from '../../../components/IconButton';
import { ModalSheet } from '../../../components/ModalSheet';
import { PillButton } from '../../../components/PillButton';
import { useExpenseContext } from '../../budget/useBudget';

export interface ExpenseFilterButtonProps {
  trip: Trip;
  filter: ExpenseFilter;
  onChange: (filter: ExpenseFilter) => void;
}

export function ExpenseFilterButton({
  trip,
  filter,
  onChange,
}: ExpenseFilterButtonProps): ReactNode {
  const { t } = useTranslation(['sharing', 'budget', 'fields']);
  const travelers = useExpenseContext(trip)?.budget.travelers ?? [];
  const [isOpen, setIsOpen] = useState(false);
  const { startDate, endDate } = filter;
  const anyOption = { value: '' as const, label: t('formats.filter.any') };
  return (
    <>
      <IconButton
        icon={ListFilter}
        tone={Object.values(filter).some(Boolean) ? 'accent' : undefined}
        label={t('formats.filter.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet
          title={t('formats.filter.title')}
          onClose={() => setIsOpen(false)}
          footer={
            <PillButton label={t('formats.filter.apply')} onPress={() => setIsOpen(false)} />
          }>
          {travelers.length > 0 && (
            <ChipField
              label={t('fields:expense.payerId')}
              options={[
                anyOption,
                ...travelers.map(({ id, data }) => ({ value: id, label: data.name })),
              ]}
              value={filter.payerId ?? ''}
              onChange={payerId => onChange({ ...filter, payerId: payerId || undefined })}
            />
          )}
          <DateRangeField
            label={t('formats.filter.dates')}
            placeholder={t('formats.filter.any')}
            value={startDate && endDate ? { startDate, endDate } : null}
            onChange={range => onChange({ ...filter, ...range })}
            onClear={() => onChange({ ...filter, startDate: undefined, endDate: undefined })}
          />
          <ChipField
            label={t('fields:expense.category')}
            options={[
              anyOption,
              ...EXPENSE_CATEGORIES.map(value => ({
                value,
                label: t(`budget:categories.${value}`),
              })),
            ]}
            value={filter.category ?? ''}
            onChange={category => onChange({ ...filter, category: category || undefined })}
          />
        </ModalSheet>
      )}
    </>
  );
}
