import { parseMinorUnits, serializeMinorUnits } from '../foundation/money/exactDecimal';
import type { SettlementPayment, Trip } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';
import { getToday } from '../foundation/time/calendarDates';
import { ValidationError } from '../foundation/validation/ValidationError';
import { addToSum, sumAmounts } from './amountSums';
import type { Budget } from './loadBudget';
import { parseAmountField } from './parseAmountField';
import { calculateBalances, type TravelerBalance } from './calculateBalances';

export interface Transfer {
  payerId: string;
  payeeId: string;
  amount: string;
}

type Debt = Omit<Transfer, 'amount'> & { amount: bigint };

/**
 * The transfers that clear `balances`. The plan is made as of the earliest time since which every
 * payment has followed it, so that paying one transfer, or a part of it, changes no other.
 */
export function calculateSettlement(
  balances: TravelerBalance[],
  currency: string,
  payments: SettlementPayment[] = [],
): Transfer[] {
  const paidDebts = payments
    .filter(({ data }) => data.currency === currency)
    .sort((left, right) => (left.data.date + left.id < right.data.date + right.id ? -1 : 1))
    .map(({ data }) => ({ ...data, amount: parseMinorUnits(data.amount, currency) }));
  for (let firstIndex = 0; ; firstIndex++) {
    const laterPayments = paidDebts.slice(firstIndex);
    const ledger = new Map(
      balances.map(({ travelerId, amount }) => [travelerId, parseMinorUnits(amount, currency)]),
    );
    for (const { payerId, payeeId, amount } of laterPayments) {
      addToSum(ledger, payerId, -amount);
      addToSum(ledger, payeeId, amount);
    }
    const debts = pairBalances(ledger);
    const isFollowed = laterPayments.every(({ payerId, payeeId, amount }) => {
      const debt = debts.find(entry => entry.payerId === payerId && entry.payeeId === payeeId);
      return debt && (debt.amount -= amount) >= 0n;
    });
    if (isFollowed) {
      return debts
        .filter(({ amount }) => amount > 0n)
        .map(debt => ({ ...debt, amount: serializeMinorUnits(debt.amount, currency) }));
    }
  }
}

/** The sum of all open debts, or null when there is none. */
export function calculateOwedAmount(budget: Budget): string | null {
  const amounts = calculateBalances(budget).balances.map(({ amount }) =>
    parseMinorUnits(amount, budget.homeCurrency),
  );
  const sum = sumAmounts(amounts.filter(amount => amount > 0n));
  return sum > 0n ? serializeMinorUnits(sum, budget.homeCurrency) : null;
}

/** Pairs the largest debtor with the largest creditor until every balance is zero. */
function pairBalances(ledger: Map<string, bigint>): Debt[] {
  const accounts = [...ledger].map(([travelerId, balance]) => ({ travelerId, balance }));
  const debts: Debt[] = [];
  // Each transfer clears at least one account.
  while (debts.length < accounts.length) {
    const debtor = accounts.reduce((min, next) => (next.balance < min.balance ? next : min));
    const creditor = accounts.reduce((max, next) => (next.balance > max.balance ? next : max));
    const amount = -debtor.balance < creditor.balance ? -debtor.balance : creditor.balance;
    if (amount <= 0n) {
      break;
    }
    debtor.balance += amount;
    creditor.balance -= amount;
    debts.push({ payerId: debtor.travelerId, payeeId: creditor.travelerId, amount });
  }
  return debts;
}

/** Records "Mark as paid" in the home currency. `transfer.amount` is as typed, and may be partial. */
export async function recordPayment(
  store: RecordStore,
  trip: Trip,
  transfer: Transfer,
): Promise<SettlementPayment> {
  const currency = trip.data.homeCurrency;
  const { amount, issues } = parseAmountField('amount', transfer.amount, currency);
  if (amount === null) {
    throw new ValidationError(issues);
  }
  if (amount.startsWith('-')) {
    throw new ValidationError([
      { field: 'amount', code: 'amountZero', message: `amount (${amount}) must be positive` },
    ]);
  }
  return store.runTransaction(transaction =>
    transaction.createRecord('settlementPayment', {
      ...transfer,
      tripId: trip.id,
      amount,
      currency,
      date: getToday(store.clock),
    }),
  );
}
