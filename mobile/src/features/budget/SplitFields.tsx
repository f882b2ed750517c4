import { convertExpense } from '@stopfolio/core/budget/convertExpense';
import {
  roundToMinorUnits,
  serializeMinorUnits,
} from '@stopfolio/core/foundation/money/exactDecimal';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipField } from '../../components/ChipField';
import { FieldFrame } from '../../components/FieldFrame';
import { FilterChip } from '../../components/FilterChip';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import type { ExpenseFieldGroupProps } from './expenseForm';
import { TravelersSheet } from './TravelersSheet';
import { UnequalSplitFields } from './UnequalSplitFields';

export interface SplitFieldsProps extends ExpenseFieldGroupProps {
  /** A stored expense keeps a traveler who is removed from the trip. */
  isStored: boolean;
}

export function SplitFields({ form, context, preview, isStored }: SplitFieldsProps): ReactNode {
  const { t } = useTranslation(['budget', 'fields']);
  const formatMoney = useMoneyFormatter();
  const { homeCurrency, travelers, fixedRates } = context.budget;
  const { payerId, splitAmong, isRefund } = form.values;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [showsMethods, setShowsMethods] = useState(false);
  if (!showsMethods && preview.splitMethod !== 'equal') {
    setShowsMethods(true);
  }
  const [initialIds] = useState([payerId, ...splitAmong]);
  // The sheet reports after a database write, by when the closure's values may be outdated.
  const latestValues = useRef(form.values);
  useEffect(() => {
    latestValues.current = form.values;
  });
  const listedIds = [...initialIds, payerId, ...splitAmong];
  const options = travelers
    .filter(({ id, data }) => !data.archived || listedIds.includes(id))
    .map(({ id, data }) => ({ value: id, label: data.name }));

  function describeShare(): string | undefined {
    if (payerId === null && splitAmong.length === 0) {
      return t('editor.personal');
    }
    const value = convertExpense(preview, homeCurrency, fixedRates);
    if (
      !value ||
      value.coefficient === 0n ||
      splitAmong.length < 2 ||
      preview.splitMethod !== 'equal'
    ) {
      return undefined;
    }
    const share = roundToMinorUnits(value, homeCurrency, splitAmong.length);
    return t('editor.share', {
      amount: formatMoney(serializeMinorUnits(share, homeCurrency), homeCurrency),
    });
  }

  function includeTraveler(travelerId: string): void {
    form.setValues({
      payerId: latestValues.current.payerId ?? travelerId,
      splitAmong: [...new Set([...latestValues.current.splitAmong, travelerId])],
    });
  }

  function excludeTraveler(travelerId: string): void {
    form.setValues({
      splitAmong: latestValues.current.splitAmong.filter(id => id !== travelerId),
      ...(latestValues.current.payerId === travelerId && { payerId: null }),
    });
  }

  function toggleParticipant(travelerId: string): void {
    const otherIds = splitAmong.filter(id => id !== travelerId);
    form.setValues({
      splitAmong: splitAmong.includes(travelerId) ? otherIds : [...otherIds, travelerId],
    });
  }

  return (
    <>
      {options.length === 0 ? (
        <Panel isList>
          <ListRow
            icon={Users}
            title={t('editor.startSplitting')}
            onPress={() => setIsSheetOpen(true)}
          />
        </Panel>
      ) : (
        <Panel>
          <ChipField
            label={t(isRefund ? 'editor.refundRecipient' : 'fields:expense.payerId')}
            options={options}
            {...form.bindField('payerId')}
          />
          <FieldFrame
            label={t('fields:expense.splitAmong')}
            help={describeShare()}
            error={form.bindField('splitAmong').error}>
            <Row wraps role="group" aria-label={t('fields:expense.splitAmong')}>
              {options.map(({ value, label }) => (
                <FilterChip
                  key={value}
                  label={label}
                  isSelected={splitAmong.includes(value)}
                  onPress={() => toggleParticipant(value)}
                />
              ))}
              <IconButton
                icon={UserPlus}
                tone="neutral"
                label={t('travelers.add')}
                onPress={() => setIsSheetOpen(true)}
              />
              {splitAmong.length > 1 && !showsMethods && (
                <IconButton
                  icon={SlidersHorizontal}
                  tone="neutral"
                  label={t('split.unequally')}
                  onPress={() => setShowsMethods(true)}
                />
              )}
            </Row>
          </FieldFrame>
          {splitAmong.length > 1 && !showsMethods && form.values.items.length > 1 && (
            <PillButton
              variant="tinted"
              icon={ListChecks}
              label={t('split.byItem')}
              onPress={() => form.setValues({ splitMethod: 'items' })}
            />
          )}
          {splitAmong.length > 1 && showsMethods && (
            <UnequalSplitFields form={form} context={context} preview={preview} />
          )}
        </Panel>
      )}
      {isSheetOpen && (
        <TravelersSheet
          tripId={context.trip.id}
          travelers={travelers}
          onAdded={includeTraveler}
          onRemoved={isStored ? undefined : excludeTraveler}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
