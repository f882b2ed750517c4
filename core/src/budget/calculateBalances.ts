import {
  convertMinorUnits,
  multiplyDecimal,
  parseMinorUnits,
  roundToMinorUnits,
  serializeMinorUnits,
} from '../foundation/money/exactDecimal';
import { addToSum, sumAmounts } from './amountSums';
import { convertExpense, findFixedRate } from './convertExpense';
import type { Budget } from './loadBudget';
import { calculateShares, isShared } from './splitAmount';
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

/** Balances by traveler id, in minor units of one currency. */
type Ledger = Map<string, bigint>;

/**
 * Debts repaid in a former home currency are netted in that currency before conversion, so that
 * changing the home currency cannot reopen them.
 */
export function calculateBalances(budget: Budget): BalanceSheet {
  const { homeCurrency, travelers, expenses, payments, fixedRates } = budget;
  const homeLedger: Ledger = new Map(travelers.map(({ id }) => [id, 0n]));
  const ledgers = new Map([[homeCurrency, homeLedger]]);
  let isComplete = true;

  for (const { data: payment } of payments) {
    const ledger: Ledger = ledgers.get(payment.currency) ?? new Map();
    ledgers.set(payment.currency, ledger);
    const amount = parseMinorUnits(payment.amount, payment.currency);
    addToSum(ledger, payment.payerId, amount);
    addToSum(ledger, payment.payeeId, -amount);
  }

  for (const { data: expense } of expenses) {
    if (!isShared(expense)) {
      continue;
    }
    const currency = ledgers.has(expense.homeCurrency) ? expense.homeCurrency : homeCurrency;
    const ledger = ledgers.get(currency) ?? homeLedger;
    const value = convertExpense(expense, currency, fixedRates);
    if (value) {
      let lentAmount = 0n;
      for (const [debtorId, share] of calculateShares(value, currency, expense).slice(1)) {
        lentAmount += share;
        addToSum(ledger, debtorId, -share);
      }
      addToSum(ledger, expense.payerId, lentAmount);
    } else {
      isComplete = false;
    }
  }

  ledgers.delete(homeCurrency);
  for (const [currency, ledger] of ledgers) {
    const rate = findFixedRate(fixedRates, currency, homeCurrency);
    if (rate) {
      convertLedger(ledger, rate, currency, homeCurrency).forEach((amount, travelerId) =>
        addToSum(homeLedger, travelerId, amount),
      );
    } else if ([...ledger.values()].some(amount => amount !== 0n)) {
      isComplete = false;
    }
  }

  const activeIds = new Set(listActiveTravelers(travelers).map(({ id }) => id));
  const balances = [...homeLedger]
    .filter(([travelerId, amount]) => activeIds.has(travelerId) || amount !== 0n)
    .map(([travelerId, amount]) => ({
      travelerId,
      amount: serializeMinorUnits(amount, homeCurrency),
    }));
  return { balances, isComplete };
}

/** The largest creditor takes the rounding remainder, so the result still sums to zero. */
function convertLedger(
  ledger: Ledger,
  rate: string,
  fromCurrency: string,
  toCurrency: string,
): Ledger {
  const [creditorId] = [...ledger].reduce((largest, entry) =>
    entry[1] > largest[1] ? entry : largest,
  );
  const convertedLedger: Ledger = new Map(
    [...ledger].map(([id, amount]) => [
      id,
      roundToMinorUnits(multiplyDecimal(convertMinorUnits(amount, fromCurrency), rate), toCurrency),
    ]),
  );
  addToSum(convertedLedger, creditorId, -sumAmounts([...convertedLedger.values()]));
  return convertedLedger;
}
