import { createBudgetFixture } from '@stopfolio/dev/testing/budgetFixtures';
import fc from 'fast-check';
import { findRecords } from '../storage/recordQueries';
import { deleteRecord, restoreRecord } from '../trash/deleteRecord';
import { listExpenseDoubts } from './amountDoubts';
import { sumAmounts } from './amountSums';
import { calculateBalances } from './calculateBalances';
import { calculateTotals } from './calculateTotals';
import { addCardExpenses } from './cardExpenses';
import { changeConversion } from './changeConversion';
import { getHomeAmount } from './convertExpense';
import { createExpenseDraft, loadExpenseContext } from './expenseDraft';
import { parseExpenseDraft } from './parseExpenseDraft';
import { calculateSettlement, recordPayment } from './settlement';
import { calculateTargetProgress, saveSpendingTarget } from './spendingTarget';
import { calculateShares } from './splitAmount';
import { renameTraveler, setTravelerArchived } from './travelers';
import { splitExpensesEqually } from './unsplitExpenses';

let fixture;
let store;
let trip;
let a, b, c, d, e;
beforeEach(async () => {
  fixture = await createBudgetFixture('EUR', ['A', 'B', 'C', 'D', 'E']);
  ({ store } = fixture);
  [a, b, c, d, e] = fixture.travelerIds;
  [trip] = await store.listRecords('trip');
});

const createParts = values =>
  values.map((value, index) => ({ travelerId: fixture.travelerIds[index], value }));

test.each([
  ['amounts', ['10', '59,50', '€30.50'], ['90.00', '-59.50', '-30.50']],
  ['shares', ['2', '1'], ['50.00', '-25.00', '-25.00']],
  ['percentages', ['', '70 %', '30'], ['100.00', '-70.00', '-30.00']],
  ['percentages', ['33.3', '33.3', '33.3'], ['66.66', '-33.33', '-33.33']],
])('splits by %s of %j', async (splitMethod, values, expectedBalances) => {
  await fixture.saveExpense({
    amount: '100',
    splitAmong: [a, b, c],
    splitMethod,
    splitParts: createParts(values),
  });
  expect((await fixture.listBalances()).slice(0, 3)).toEqual(expectedBalances);
});

test.each([
  ['amounts', ['10', '80'], 'splitIncomplete.amounts'],
  ['percentages', ['60', '60'], 'splitIncomplete.percentages'],
  ['shares', ['0', '0'], 'splitIncomplete.shares'],
  ['amounts', ['-10', '90'], 'splitNegative'],
])('refuses %s of %j', async (splitMethod, values, code) => {
  await expect(
    fixture.saveExpense({
      amount: '100',
      splitAmong: [a, b],
      splitMethod,
      splitParts: createParts(values),
    }),
  ).rejects.toMatchObject({ issues: [{ code }] });
});

test('a split by item shares tax and tip in proportion', async () => {
  const items = [
    { name: 'Fish', amount: '30', travelerIds: [b] },
    { name: 'Wine', amount: '14', travelerIds: [a, c] },
    { name: 'Bread', amount: '6', travelerIds: [] },
  ];
  await fixture.saveExpense({ amount: '60', splitAmong: [a, b, c], splitMethod: 'items', items });
  expect((await fixture.listBalances()).slice(0, 3)).toEqual(['49.20', '-38.40', '-10.80']);
});

test('the shares of any items add up to the total', () => {
  const itemArbitrary = fc.record({
    amount: fc.nat(1e6).map(cents => (cents / 100).toFixed(2)),
    travelerIds: fc.subarray([a, b, c, d, e]),
  });
  fc.assert(
    fc.property(
      fc.bigInt(-100_000n, 100_000n),
      fc.array(itemArbitrary),
      fc.subarray([a, b, c, d]),
      (coefficient, items, splitAmong) => {
        const shares = calculateShares({ coefficient, scale: 2 }, 'EUR', {
          payerId: a,
          splitAmong,
          splitMethod: 'items',
          items,
        });
        expect(sumAmounts(shares.map(([, share]) => share))).toBe(coefficient);
      },
    ),
    { seed: 17, numRuns: 500 },
  );
});

test('paying a transfer, or a part of it, leaves the others as they are', async () => {
  await fixture.saveExpense({ amount: '40', payerId: a, splitAmong: [e] });
  await fixture.saveExpense({ amount: '60', payerId: b, splitAmong: [e] });
  await fixture.saveExpense({ amount: '80', payerId: d, splitAmong: [c] });
  async function readTransfers() {
    const budget = await fixture.loadBudget();
    return calculateSettlement(calculateBalances(budget).balances, 'EUR', budget.payments);
  }
  let transfers = await readTransfers();
  expect(transfers).toContainEqual({ payerId: e, payeeId: a, amount: '20.00' });
  while (transfers.length > 0) {
    const transfer = transfers.at(-1);
    const rest = { ...transfer, amount: (transfer.amount - 5).toFixed(2) };
    transfers = transfers.slice(0, -1);
    await recordPayment(store, trip, { ...transfer, amount: '5' });
    expect(await readTransfers()).toEqual([...transfers, rest]);
    await recordPayment(store, trip, rest);
    expect(await readTransfers()).toEqual(transfers);
  }
});

test.each([
  [{ amount: '220' }, 'USD', '206.00'],
  [{ amount: '110.00' }, 'USD', '103.00'],
  [{ rateQuote: '1' }, 'USD', '110.00'],
  [{ currency: 'GBP' }, 'GBP', null],
  [{ amount: '500 zł' }, 'PLN', null],
  [{ amount: '₺500' }, 'TRY', null],
  [{ amount: '500円' }, 'JPY', null],
])(
  'after %j, USD 110 charged as €103 is %s worth %s',
  async (patch, expectedCurrency, expectedAmount) => {
    const context = await loadExpenseContext(store, trip);
    const draft = {
      ...createExpenseDraft(context, '2027-06-02'),
      amount: '110',
      currency: 'USD',
      chargedHomeAmount: '103',
    };
    const { data, issues } = parseExpenseDraft(
      { ...draft, ...changeConversion(draft, patch, context) },
      context,
      null,
    );
    expect([issues, data.currency, getHomeAmount(data, context.budget)]).toEqual([
      [],
      expectedCurrency,
      expectedAmount,
    ]);
  },
);

test.each([
  [{ amount: '12.345' }, 'en-GB', ['thousands']],
  [{ amount: '12,345' }, 'de-DE', ['thousands']],
  [{ amount: '12.345' }, 'de-DE', []],
  [{ amount: '12.345', currency: 'IDR' }, 'en-GB', []],
  [{ amount: '100', tax: '500' }, 'en-GB', ['tax']],
])('%j in %s raises %j', (fields, locale, expectedKinds) => {
  const draft = { currency: 'EUR', chargedHomeAmount: '', tax: '', tip: '', ...fields };
  expect(listExpenseDoubts(draft, 'EUR', locale).map(({ kind }) => kind)).toEqual(expectedKinds);
});

test('expenses from before the travelers are split in one action', async () => {
  await fixture.saveExpense({ amount: '50', payerId: null, splitAmong: [] });
  await splitExpensesEqually(store, await fixture.loadBudget(), b);
  expect(await fixture.listBalances()).toEqual(['-10.00', '40.00', '-10.00', '-10.00', '-10.00']);
});

test.each(['expense', 'document'])(
  'an expense and its receipt go and return with the %s',
  async type => {
    const document = await store.runTransaction(transaction =>
      transaction.createRecord('document', { tripId: trip.id, kind: 'receipt', title: 'Café' }),
    );
    const record = {
      document,
      expense: await fixture.saveExpense({ amount: '5', receiptDocId: document.id }),
    }[type];
    const countRecords = async () =>
      (await findRecords(store, { types: ['expense', 'document'], deleted: false })).length;
    await deleteRecord(store, record);
    expect(await countRecords()).toBe(0);
    await restoreRecord(store, record);
    expect(await countRecords()).toBe(2);
  },
);

test('no two travelers have one name', async () => {
  await setTravelerArchived(store, b, true);
  await expect(
    renameTraveler(store, await store.getRecord('traveler', a), 'b'),
  ).rejects.toMatchObject({ issues: [{ code: 'travelerNameTaken' }] });
  await store.runTransaction(transaction => transaction.updateRecord('traveler', e, { name: 'A' }));
  expect((await fixture.loadBudget()).travelers.at(-1).data.name).toBe('A (2)');
});

test('a card’s price becomes one expense, which counts against the target', async () => {
  const card = await store.runTransaction(transaction =>
    transaction.createRecord('card', {
      tripId: trip.id,
      type: 'hotel',
      title: 'Inn',
      price: '700.00',
      priceCurrency: 'EUR',
    }),
  );
  const [expense] = await addCardExpenses(store, trip, [card]);
  expect(await addCardExpenses(store, trip, [card])).toEqual([]);
  await deleteRecord(store, expense);
  await addCardExpenses(store, trip, [card]);
  const budget = await fixture.loadBudget();
  expect(budget.expenses).toMatchObject([
    { data: { merchant: 'Inn', category: 'lodging', cardId: card.id } },
  ]);
  expect(
    calculateTargetProgress(
      await saveSpendingTarget(store, trip, '1,000'),
      budget,
      calculateTotals(budget).total,
      '2027-06-08',
    ),
  ).toEqual({
    target: '1000.00',
    remainder: '300.00',
    dailyRemainder: '100.00',
  });
});
