import { parseMinorUnits, serializeMinorUnits } from '../foundation/money/exactDecimal';
import type { SettlementPayment, Trip } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';
import { getToday } from '../foundation/time/calendarDates';
import { ValidationError } from '../foundation/validation/ValidationError';
import { parseAmountField } from './parseAmountField';
import type { TravelerBalance } from './calculateBalances';

export interface Transfer {
  payerId: string;
  payeeId: string;
  amount: string;
}

/** Pairs the largest debtor with the largest creditor until every balance is zero. */
export function calculateSettlement(balances: TravelerBalance[], currency: string): Transfer[] {
  const accounts = balances.map(({ travelerId, amount }) => ({
    travelerId,
    balance: parseMinorUnits(amount, currency),
  }));
  const transfers: Transfer[] = [];
  // Each transfer clears at least one account.
  while (transfers.length < accounts.length) {
    const debtor = accounts.reduce((min, next) => (next.balance < min.balance ? next : min));
    const creditor = accounts.reduce((max, next) => (next.balance > max.balance ? next : max));
    const debt = -debtor.balance;
    const amount = debt < creditor.balance ? debt : creditor.balance;
    if (amount <= 0n) {
      break;
    }
    debtor.balance += amount;
    creditor.balance -= amount;
    transfers.push({
      payerId: debtor.travelerId,
      payeeId: creditor.travelerId,
      amount: serializeMinorUnits(amount, currency),
    });
  }
  return transfers;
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
