import { listPaymentDoubts } from '@stopfolio/core/budget/amountDoubts';
import { calculateBalances } from '@stopfolio/core/budget/calculateBalances';
import { removeSign } from '@stopfolio/core/budget/expenseDraft';
import type { Budget } from '@stopfolio/core/budget/loadBudget';
import {
  calculateSettlement,
  recordPayment,
  type Transfer,
} from '@stopfolio/core/budget/settlement';
import { listUnsplitExpenses } from '@stopfolio/core/budget/unsplitExpenses';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShareIcon from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { Section } from '../../components/Section';
import { useAction } from '../../hooks/useAction';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { showSnackbar } from '../../hooks/useSnackbarStore';
import { useServices } from '../../services/useServices';
import { AmountSheet } from './AmountSheet';
import { isolateName } from './isolateName';
import { PaymentList } from './PaymentList';
import { UnsplitNotice } from './UnsplitNotice';
import { useTravelerNames } from './useBudget';
import { WrappingRow } from './WrappingRow';

export interface SettleViewProps {
  trip: Trip;
  budget: Budget;
  onOpenTravelers: () => void;
}

export function SettleView({ trip, budget, onOpenTravelers }: SettleViewProps): ReactNode {
  const { t } = useTranslation('budget');
  const formatMoney = useMoneyFormatter();
  const getTravelerName = useTravelerNames(budget.travelers);
  const [paidTransfer, setPaidTransfer] = useState<Transfer | null>(null);
  const { balances, isComplete } = useMemo(() => calculateBalances(budget), [budget]);
  const { homeCurrency } = budget;
  const { store, adapters } = useServices();
  const shareText = useAction(async (text: string) => {
    if ((await adapters.fileSharer.shareText(text)) === 'copied') {
      showSnackbar({ text: t('settle.copied') });
    }
  });
  if (balances.length < 2 && budget.payments.length === 0) {
    return (
      <EmptyState
        icon={Users}
        title={t('settle.soloTitle')}
        message={t('settle.soloMessage')}
        action={{ label: t('settle.addTravelers'), onPress: onOpenTravelers }}
      />
    );
  }
  const transfers = calculateSettlement(balances, homeCurrency, budget.payments);
  const unsplitCount = listUnsplitExpenses(budget).length;
  const getNames = ({ payerId, payeeId }: Transfer): { payer: string; payee: string } => ({
    payer: isolateName(getTravelerName(payerId)),
    payee: isolateName(getTravelerName(payeeId)),
  });
  const summary = [
    trip.data.name,
    ...transfers.map(
      transfer =>
        `${t('settle.owes', getNames(transfer))} ${formatMoney(transfer.amount, homeCurrency)}`,
    ),
    ...(isComplete ? [] : [t('settle.incomplete')]),
  ].join('\n');
  return (
    <>
      <Section
        title={t('settle.transfers')}
        trailing={
          transfers.length > 0 && (
            <IconButton
              icon={ShareIcon}
              label={t('settle.share')}
              onPress={() => shareText(summary)}
            />
          )
        }>
        {unsplitCount > 0 && <UnsplitNotice budget={budget} count={unsplitCount} />}
        {!isComplete && <Notice tone="warning" message={t('settle.incomplete')} />}
        {isComplete && transfers.length + unsplitCount === 0 && (
          <Panel isList>
            <ListRow
              icon={CircleCheck}
              title={t('settle.settledTitle')}
              description={t('settle.settledMessage')}
            />
          </Panel>
        )}
        {transfers.map(transfer => (
          <Panel key={transfer.payerId + transfer.payeeId} isList testID="transfer">
            <WrappingRow
              trailing={
                <PillButton
                  variant="tinted"
                  label={t('settle.markAsPaid')}
                  aria-label={t('settle.markTransferAsPaid', getNames(transfer))}
                  onPress={() => setPaidTransfer(transfer)}
                />
              }>
              <AppText variant="rowTitle">{t('settle.owes', getNames(transfer))}</AppText>
              <AppText variant="code" color="accentText">
                {formatMoney(transfer.amount, homeCurrency)}
              </AppText>
            </WrappingRow>
          </Panel>
        ))}
      </Section>
      <Section
        title={t('settle.balances')}
        trailing={
          <PillButton
            variant="text"
            icon={Users}
            label={t('travelers.title')}
            onPress={onOpenTravelers}
          />
        }>
        <Panel isList>
          {balances.map(({ travelerId, amount }) => {
            const position =
              Number(amount) > 0 ? 'creditor' : Number(amount) < 0 ? 'debtor' : 'even';
            return (
              <WrappingRow
                key={travelerId}
                trailing={
                  <AppText
                    variant="code"
                    color={position === 'creditor' ? 'accentText' : undefined}>
                    {formatMoney(removeSign(amount), homeCurrency)}
                  </AppText>
                }>
                <AppText variant="rowTitle">{getTravelerName(travelerId)}</AppText>
                <AppText variant="caption">{t(`settle.${position}`)}</AppText>
              </WrappingRow>
            );
          })}
        </Panel>
      </Section>
      {budget.payments.length > 0 && <PaymentList payments={budget.payments} getNames={getNames} />}
      {paidTransfer && (
        <AmountSheet
          title={t('settle.paid', getNames(paidTransfer))}
          label={t('settle.paidAmount', { currency: homeCurrency })}
          help={t('settle.paidAmountHelp')}
          saveLabel={t('settle.recordPayment')}
          initialAmount={paidTransfer.amount}
          listDoubts={(text, locale) =>
            listPaymentDoubts(text, paidTransfer.amount, homeCurrency, locale)
          }
          saveAmount={amount => recordPayment(store, trip, { ...paidTransfer, amount })}
          onClose={() => setPaidTransfer(null)}
        />
      )}
    </>
  );
}
