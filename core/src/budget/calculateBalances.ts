import Big from 'big.js';
import { roundToCurrency, serializeAmount } from '../money/minorUnits';
import { addToSum, sumAmounts } from './amountSums';
import { convertExpense, findFixedRate } from './convertExpense';
import type { Budget } from './loadBudget';
import { splitAmount } from './splitAmount';
import { listActiveTravelers } from './travelers';

export interface TravelerBalance {
  travelerId: string;
  /** Paid minus owed, in the home currency: positive for a creditor. */
  amount: string;
}

export interface BalanceSheet {
  /** They sum to zero. An archived traveler appears only with an open balance. */
  balances: TravelerBalance[];
  /** False while a missing rate keeps a shared expense or a payment out of `balances`. */
  isComplete: boolean;
}

/** Balances by traveler id, in one currency. */
type Ledger = Map<string, Big>;

/**
 * Debts repaid in a former home currency are netted in that currency before conversion, so that
 * changing the home currency cannot reopen them.
 */
export function calculateBalances(budget: Budget): BalanceSheet {
  const { homeCurrency, travelers, expenses, payments, fixedRates } = budget;
  const homeLedger: Ledger = new Map(travelers.map(({ id }) => [id, new Big(0)]));
  const ledgers = new Map([[homeCurrency, homeLedger]]);
  let isComplete = true;

  for (const { data: payment } of payments) {
    const ledger: Ledger = ledgers.get(payment.currency) ?? new Map();
    ledgers.set(payment.currency, ledger);
    addToSum(ledger, payment.payerId, new Big(payment.amount));
    addToSum(ledger, payment.payeeId, new Big(payment.amount).neg());
  }

  for (const { data: expense } of expenses) {
    if (expense.payerId === null) {
      continue;
    }
    const currency = ledgers.has(expense.homeCurrency) ? expense.homeCurrency : homeCurrency;
    const ledger = ledgers.get(currency) ?? homeLedger;
    const value = convertExpense(expense, currency, fixedRates);
    if (value) {
      addToSum(ledger, expense.payerId, roundToCurrency(value, currency));
      splitAmount(value, currency, expense.payerId, expense.splitAmong).forEach(
        (share, travelerId) => addToSum(ledger, travelerId, share.neg()),
      );
    } else {
      isComplete = false;
    }
  }

  ledgers.delete(homeCurrency);
  for (const [currency, ledger] of ledgers) {
    const rate = findFixedRate(fixedRates, currency, homeCurrency);
    if (rate) {
      convertLedger(ledger, rate, homeCurrency).forEach((amount, travelerId) =>
        addToSum(homeLedger, travelerId, amount),
      );
    } else if ([...ledger.values()].some(amount => !amount.eq(0))) {
      isComplete = false;
    }
  }

  const activeIds = new Set(listActiveTravelers(travelers).map(({ id }) => id));
  const balances = [...homeLedger]
    .filter(([travelerId, amount]) => activeIds.has(travelerId) || !amount.eq(0))
    .map(([travelerId, amount]) => ({ travelerId, amount: serializeAmount(amount, homeCurrency) }));
  return { balances, isComplete };
}

/** The largest creditor takes the rounding remainder, so the result still sums to zero. */
function convertLedger(ledger: Ledger, rate: string, currency: string): Ledger {
  const [creditorId] = [...ledger].reduce((largest, entry) =>
    entry[1].gt(largest[1]) ? entry : largest,
  );
  const convertedLedger: Ledger = new Map(
    [...ledger].map(([id, amount]) => [id, roundToCurrency(amount.times(rate), currency)]),
  );
  addToSum(convertedLedger, creditorId, sumAmounts([...convertedLedger.values()]).neg());
  return convertedLedger;
}
