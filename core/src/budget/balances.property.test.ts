import Big from 'big.js';
import fc from 'fast-check';
import { serializeAmount } from '../foundation/money/exactDecimal';
import { findRate } from '../rates/rateTable';
import { EXPENSE_CATEGORIES } from '../records/budgetDeclarations';
import { calculateBalances } from './calculateBalances';
import { calculateTotals } from './calculateTotals';
import { getHomeAmount } from './convertExpense';
import { calculateSettlement } from './settlement';

const RUN_OPTIONS = { seed: 2027, numRuns: 300 };
const TRAVELER_IDS = ['A', 'B', 'C', 'D', 'E', 'F', 'G'];
const CURRENCIES = ['EUR', 'JPY', 'OMR'];
const TABLE = { base: 'EUR', rates: { JPY: 161.37, OMR: 0.4171 } };

const currencyArbitrary = fc.constantFrom(...CURRENCIES);
const travelerArbitrary = fc.constantFrom(...TRAVELER_IDS);
const createAmount = (thousandths, currency) =>
  serializeAmount({ coefficient: BigInt(thousandths), scale: 3 }, currency);

const expenseArbitrary = fc
  .record({
    thousandths: fc.integer({ min: -1e6, max: 1e9 }),
    currency: currencyArbitrary,
    homeCurrency: currencyArbitrary,
    hasRate: fc.boolean(),
    payerId: fc.option(travelerArbitrary),
    splitAmong: fc.array(travelerArbitrary),
    splitMethod: fc.constant('equal'),
    category: fc.constantFrom(...EXPENSE_CATEGORIES),
    date: fc.constantFrom('2027-06-01', '2027-06-02'),
  })
  .map(({ thousandths, hasRate, ...fields }) => ({
    data: {
      ...fields,
      amount: createAmount(thousandths, fields.currency),
      rateToHome: hasRate ? findRate(TABLE, fields.currency, fields.homeCurrency) : null,
      chargedHomeAmount: null,
    },
  }));

const paymentArbitrary = fc
  .tuple(travelerArbitrary, travelerArbitrary, fc.integer({ min: 1, max: 1e8 }), currencyArbitrary)
  .map(([payerId, payeeId, thousandths, currency]) => ({
    data: { payerId, payeeId, currency, amount: createAmount(thousandths, currency) },
  }));

const budgetArbitrary = fc.record({
  homeCurrency: currencyArbitrary,
  // G has no record, as when a sync is half done.
  travelers: fc.constant(
    TRAVELER_IDS.slice(0, -1).map(id => ({ id, data: { archived: id === 'F' } })),
  ),
  expenses: fc.array(expenseArbitrary, { maxLength: 30 }),
  payments: fc.array(paymentArbitrary, { maxLength: 4 }),
  fixedRates: fc.subarray(
    CURRENCIES.flatMap(fromCurrency =>
      CURRENCIES.map(toCurrency => ({
        data: { fromCurrency, toCurrency, rate: findRate(TABLE, fromCurrency, toCurrency) },
      })),
    ),
  ),
});

const sumTexts = amounts =>
  amounts.reduce((sum, amount) => sum.plus(amount ?? 0), new Big(0)).toFixed(3);
const listOpenBalances = budget =>
  calculateBalances(budget).balances.filter(({ amount }) => Number(amount) !== 0);

function assertForAllBudgets(assertProperty) {
  fc.assert(fc.property(budgetArbitrary, assertProperty), RUN_OPTIONS);
}

test('balances sum to zero', () => {
  assertForAllBudgets(budget => {
    expect(sumTexts(calculateBalances(budget).balances.map(({ amount }) => amount))).toBe('0.000');
  });
});

test('paying the settlement clears every balance, with fewer transfers than travelers', () => {
  assertForAllBudgets(budget => {
    const currency = budget.homeCurrency;
    const transfers = calculateSettlement(calculateBalances(budget).balances, currency);
    const newPayments = transfers.map(transfer => ({ data: { ...transfer, currency } }));
    const payments = [...budget.payments, ...newPayments];
    expect(listOpenBalances({ ...budget, payments })).toEqual([]);
    expect(transfers.length).toBeLessThan(TRAVELER_IDS.length);
    expect(transfers.filter(({ amount }) => Number(amount) <= 0)).toEqual([]);
  });
});

test('refunding every expense in full leaves no balance', () => {
  assertForAllBudgets(budget => {
    const refunds = budget.expenses.map(({ data }) => ({
      data: { ...data, amount: new Big(data.amount).neg().toFixed() },
    }));
    const expenses = [...budget.expenses, ...refunds];
    expect(listOpenBalances({ ...budget, expenses, payments: [] })).toEqual([]);
  });
});

test('rows, days and categories each add up to the total', () => {
  assertForAllBudgets(budget => {
    const { total, categoryTotals, totalsByDate } = calculateTotals(budget);
    const expectedSum = sumTexts([total]);
    const rowAmounts = budget.expenses.map(({ data }) => getHomeAmount(data, budget));
    expect(sumTexts(rowAmounts)).toBe(expectedSum);
    expect(sumTexts([...totalsByDate.values()])).toBe(expectedSum);
    expect(sumTexts(categoryTotals.map(({ amount }) => amount))).toBe(expectedSum);
  });
});
