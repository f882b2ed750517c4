import { getHomeAmount } from '@stopfolio/core/budget/convertExpense';
import type { Budget } from '@stopfolio/core/budget/loadBudget';
import type { Expense } from '@stopfolio/core/records/recordTypes';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { StatusBadge } from '../../components/StatusBadge';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { CATEGORY_ICONS } from './categoryIcons';
import { isolateName } from './isolateName';
import { useTravelerNames } from './useBudget';
import { WrappingRow } from './WrappingRow';
import { ConflictBadge } from '../trash/ConflictBadge';

export interface ExpenseRowProps {
  expense: Expense;
  budget: Budget;
}

export function ExpenseRow({ expense: { id, data }, budget }: ExpenseRowProps): ReactNode {
  const { t } = useTranslation('budget');
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const getTravelerName = useTravelerNames(budget.travelers);
  const homeAmount = getHomeAmount(data, budget);
  const isRefund = data.amount.startsWith('-');
  const categoryName = t(`categories.${data.category}`);

  function getCaption(): string {
    if (data.payerId) {
      return t(isRefund ? 'list.refundTo' : 'list.paidBy', {
        name: isolateName(getTravelerName(data.payerId)),
      });
    }
    return isRefund ? t('refund') : data.merchant && categoryName;
  }

  const caption = getCaption();
  return (
    <Panel
      isList
      onPress={() => navigation.navigate('ExpenseEditor', { tripId: data.tripId, expenseId: id })}>
      <WrappingRow
        leading={<IconTile icon={isRefund ? Undo2 : CATEGORY_ICONS[data.category]} />}
        trailing={
          <Column gap="xxs" align="flex-end">
            <Row gap="xs">
              {(data.receiptDocId !== null || data.attachments.length > 0) && (
                <Icon glyph={Paperclip} color="textSecondary" size="iconSmall" />
              )}
              <AppText variant="code" color={isRefund ? 'accentText' : undefined}>
                {formatMoney(data.amount, data.currency)}
              </AppText>
            </Row>
            {homeAmount === null && <StatusBadge tone="warning" label={t('list.notInTotal')} />}
            {homeAmount !== null && data.currency !== budget.homeCurrency && (
              <AppText variant="caption">{formatMoney(homeAmount, budget.homeCurrency)}</AppText>
            )}
          </Column>
        }>
        <AppText variant="rowTitle" numberOfLines={2}>
          {data.merchant || categoryName}
        </AppText>
        {caption ? (
          <AppText variant="caption" numberOfLines={2}>
            {caption}
          </AppText>
        ) : null}
        <ConflictBadge recordId={id} />
      </WrappingRow>
    </Panel>
  );
}
