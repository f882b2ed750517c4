import Papa from 'papaparse';
import { createBudgetFixture } from '../../../dev/testing/budgetFixtures';
import { buildExpenseCsv } from '../exchange/csv/buildExpenseCsv';
import { calculateDailyAverage, calculateTotals } from './calculateTotals';
import { convertExpenseToDraft } from './expenseDraft';
import { recordPayment } from './settlement';

async function getTotal(fixture) {
  return calculateTotals(await fixture.loadBudget()).total;
}

async function exportRows(fixture) {
  const budget = await fixture.loadBudget();
  const csv = buildExpenseCsv(budget, {
    getColumnTitle: column => column,
    getShareColumnTitle: name => `${name} share`,
    getCategoryName: category => category,
    getTravelerName: travelerId => budget.travelers.find(({ id }) => id === travelerId).data.name,
  });
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

describe('conversion to the home currency', () => {
  it('a new home currency converts the total, once, and keeps the original', async () => {
    const fixture = await createBudgetFixture('EUR');
    await fixture.receiveRates('EUR', { JPY: 160 });
    const expense = await fixture.saveExpense({ amount: '50' });
    await fixture.changeHomeCurrency('JPY');
    await fixture.receiveRates('EUR', { JPY: 170 });
    expect((await fixture.loadBudget()).expenses).toEqual([expense]);
    expect(await getTotal(fixture)).toBe('8000');
    await fixture.changeHomeCurrency('EUR');
    expect(await getTotal(fixture)).toBe('50.00');
  });

  it('takes a typed rate for a new home currency when there is no table', async () => {
    const fixture = await createBudgetFixture('EUR');
    const expense = await fixture.saveExpense({ amount: '50' });
    await fixture.changeHomeCurrency('JPY');
    expect(calculateTotals(await fixture.loadBudget()).unconvertedExpenses).toHaveLength(1);
    await fixture.saveExpense({ rateQuote: '160' }, expense);
    expect(await getTotal(fixture)).toBe('8000');
  });

  it('an expense with no rate is saved outside the total until one is typed', async () => {
    const fixture = await createBudgetFixture('USD');
    await fixture.receiveRates('USD', { EUR: 0.9 });
    const expense = await fixture.saveExpense({ amount: '2,500,000', currency: 'VND' });
    expect(expense.data).toMatchObject({ amount: '2500000', rateToHome: null });
    expect(calculateTotals(await fixture.loadBudget())).toMatchObject({
      total: '0.00',
      unconvertedExpenses: [expense],
    });
    await fixture.saveExpense({ rateQuote: '25,400' }, expense);
    expect(await getTotal(fixture)).toBe('98.43');
  });

  it('completes a missing rate when a table arrives, without counting as an edit', async () => {
    const fixture = await createBudgetFixture('USD');
    const { updatedAt } = await fixture.saveExpense({ amount: '500000', currency: 'VND' });
    await fixture.receiveRates('USD', { VND: 25_000 });
    expect(await getTotal(fixture)).toBe('20.00');
    expect((await fixture.loadBudget()).expenses).toMatchObject([{ updatedAt }]);
  });

  it('keeps the price and the bank charge, and totals the charge', async () => {
    const fixture = await createBudgetFixture('USD');
    await fixture.receiveRates('CHF', { USD: 1.1 });
    const fields = { amount: '80.00', currency: 'CHF', chargedHomeAmount: '93.17' };
    expect((await fixture.saveExpense(fields)).data).toMatchObject(fields);
    expect(await getTotal(fixture)).toBe('93.17');
    await fixture.saveExpense({ ...fields, isRefund: true });
    expect(await getTotal(fixture)).toBe('0.00');
  });

  it('drops the stored rate when the currency is corrected', async () => {
    const fixture = await createBudgetFixture('EUR');
    await fixture.receiveRates('EUR', { USD: 1.25, GBP: 0.8 });
    const expense = await fixture.saveExpense({ amount: '100', currency: 'USD' });
    await fixture.saveExpense({ currency: 'GBP' }, expense);
    expect(await getTotal(fixture)).toBe('125.00');
  });
});

test('totals rank the categories, and the daily average leaves out advance payments', async () => {
  const fixture = await createBudgetFixture('EUR');
  await fixture.saveExpense({ amount: '300', category: 'lodging', date: '2027-04-01' });
  await fixture.saveExpense({ amount: '100' });
  await fixture.saveExpense({ amount: '-20', category: 'shopping' });
  const totals = calculateTotals(await fixture.loadBudget());
  expect(totals.categoryTotals).toEqual([
    { category: 'lodging', amount: '300.00', fraction: 0.75 },
    { category: 'food', amount: '100.00', fraction: 0.25 },
    { category: 'shopping', amount: '-20.00', fraction: 0 },
  ]);
  expect(calculateDailyAverage(totals, fixture.trip, '2027-05-31')).toBeNull();
  expect(calculateDailyAverage(totals, fixture.trip, '2027-06-03')).toBe('26.67');
});

describe('expense form', () => {
  it("presets the currency of the day's stop and the latest payer", async () => {
    const fixture = await createBudgetFixture('EUR', ['A', 'B']);
    const payerId = fixture.travelerIds[1];
    await fixture.store.runTransaction(transaction =>
      transaction.createRecord('stop', {
        tripId: fixture.trip.id,
        order: 0,
        name: 'Kyoto',
        countryCode: 'JP',
        arrive: '2027-06-01',
        depart: '2027-06-04',
      }),
    );
    await fixture.saveExpense({ amount: '900', payerId });
    const { data } = await fixture.saveExpense({ amount: '400' });
    expect(data).toMatchObject({ currency: 'JPY', payerId });
  });

  it('reports every invalid field at once and writes nothing', async () => {
    const fixture = await createBudgetFixture('EUR', ['A']);
    const fields = { amount: '0', currency: 'JPY', tip: '1.5', rateQuote: '0', splitAmong: [] };
    await expect(fixture.saveExpense(fields)).rejects.toMatchObject({
      issues: [
        { field: 'amount', code: 'amountZero' },
        { field: 'tip', code: 'amountTooPrecise' },
        { field: 'splitAmong', code: 'splitEmpty' },
        { field: 'rateQuote', code: 'rateInvalid' },
      ],
    });
    expect((await fixture.loadBudget()).expenses).toEqual([]);
  });
});

describe('CSV export', () => {
  it.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])(
    '1 March stays 1 March in %s',
    async timeZone => {
      const fixture = await createBudgetFixture('EUR');
      const expense = await fixture.saveExpense({ amount: '5', date: '2027-03-01' });
      fixture.clock.timeZone = timeZone;
      const { totalsByDate } = calculateTotals(await fixture.loadBudget());
      expect([...totalsByDate.keys()]).toEqual(['2027-03-01']);
      expect(convertExpenseToDraft(expense, 'EUR').date).toBe('2027-03-01');
      expect(await exportRows(fixture)).toMatchObject([{ date: '2027-03-01' }]);
    },
  );

  it.each(['+44 Diner', '=1+1', '-2+3', '@SUM(A1)', '＝1+1', '=1+1\n2'])(
    'exports %j as text',
    async text => {
      const fixture = await createBudgetFixture('EUR', [text]);
      await fixture.saveExpense({ amount: '5', merchant: text, notes: ` ${text}` });
      expect(await exportRows(fixture)).toMatchObject([
        { merchant: `'${text}`, payer: `'${text}`, notes: `' ${text}`, [`'${text} share`]: '5.00' },
      ]);
    },
  );

  it('writes refunds as numbers, shares per traveler, and no value without a rate', async () => {
    const fixture = await createBudgetFixture('EUR', ['A', 'B']);
    await fixture.saveExpense({ amount: '-40', merchant: 'Café "Łódź", 金沢' });
    await fixture.saveExpense({ amount: '50000', currency: 'VND' });
    expect(await exportRows(fixture)).toMatchObject([
      { merchant: 'Café "Łódź", 金沢', amount: '-40.00', rate: '1', 'B share': '-20.00' },
      { amount: '50000', currency: 'VND', rate: '', homeAmount: '', 'B share': '' },
    ]);
  });
});

test('the CSV gives the balances of Settle, and the total without repayments', async () => {
  const fixture = await createBudgetFixture('EUR', ['A', 'B', 'C']);
  const [a, b, c] = fixture.travelerIds;
  await fixture.saveExpense({ amount: '60', payerId: a, splitAmong: [b, c] });
  await fixture.saveExpense({ amount: '30', payerId: b });
  const [trip] = await fixture.store.listRecords('trip');
  await recordPayment(fixture.store, trip, { payerId: c, payeeId: a, amount: '40' });
  const rows = await exportRows(fixture);
  const sumRows = getAmount => rows.reduce((sum, row) => sum + getAmount(row), 0);
  expect(sumRows(row => Number(row.homeAmount))).toBe(90);
  expect(
    ['A', 'B', 'C'].map(name =>
      sumRows(row => (row.payer === name ? Number(row.homeAmount) : 0) - row[`${name} share`]),
    ),
  ).toEqual((await fixture.listBalances()).map(Number));
});
