import { createBudgetFixture } from '../../../dev/testing/budgetFixtures';
import { calculateBalances } from './calculateBalances';
import { calculateTotals } from './calculateTotals';
import { convertExpense } from './convertExpense';
import { calculateSettlement, recordPayment } from './settlement';
import { calculateShares } from './splitAmount';
import { addTraveler, renameTraveler, setTravelerArchived } from './travelers';

describe('splitting', () => {
  it.each([
    ['EUR', '70.00', ['2334', '2333', '2333'], ['46.66', '-23.33', '-23.33']],
    ['JPY', '1,000', ['334', '333', '333'], ['666', '-333', '-333']],
    ['OMR', '7.255', ['2419', '2418', '2418'], ['4.836', '-2.418', '-2.418']],
  ])(
    'gives the payer the remainder of %s %s',
    async (currency, amount, expectedMinorUnits, expectedBalances) => {
      const fixture = await createBudgetFixture(currency, ['A', 'B', 'C']);
      const { data } = await fixture.saveExpense({ amount });
      const value = convertExpense(data, currency, []);
      const shares = calculateShares(value, currency, data);
      expect(shares.map(([, share]) => String(share))).toEqual(expectedMinorUnits);
      expect(await fixture.listBalances()).toEqual(expectedBalances);
    },
  );

  it('gives the remainder to a payer who takes no share', async () => {
    const fixture = await createBudgetFixture('EUR', ['A', 'B', 'C', 'D']);
    await fixture.saveExpense({ amount: '10', splitAmong: fixture.travelerIds.slice(1) });
    expect(await fixture.listBalances()).toEqual(['9.99', '-3.33', '-3.33', '-3.33']);
  });

  it('rounds an exact half up, where binary floating point rounds down', async () => {
    const fixture = await createBudgetFixture('EUR', ['A', 'B']);
    await fixture.saveExpense({ amount: '2.01' });
    expect(await fixture.listBalances()).toEqual(['1.01', '-1.01']);
  });

  it.each([{ amount: '40', isRefund: true }, { amount: '-40' }, { amount: '-40', isRefund: true }])(
    'a refund entered as %j lowers every share',
    async refund => {
      const fixture = await createBudgetFixture('EUR', ['A', 'B', 'C', 'D']);
      await fixture.saveExpense({ amount: '120' });
      await fixture.saveExpense(refund);
      expect(await fixture.listBalances()).toEqual(['60.00', '-20.00', '-20.00', '-20.00']);
      expect(calculateTotals(await fixture.loadBudget()).total).toBe('80.00');
    },
  );
});

describe('settlement', () => {
  it('pairs the largest remaining debtor and creditor at every step', () => {
    const balances = Object.entries({ A: '70', B: '30', C: '-60', D: '-40' }).map(
      ([travelerId, amount]) => ({ travelerId, amount }),
    );
    expect(calculateSettlement(balances, 'EUR')).toEqual([
      { payerId: 'C', payeeId: 'A', amount: '60.00' },
      { payerId: 'D', payeeId: 'B', amount: '30.00' },
      { payerId: 'D', payeeId: 'A', amount: '10.00' },
    ]);
  });

  it('a rate refresh, a later edit and a new home currency reopen no debt', async () => {
    const fixture = await createBudgetFixture('EUR', ['A', 'B']);
    const [payeeId, payerId] = fixture.travelerIds;
    await fixture.receiveRates('GBP', { EUR: 1.2 });
    const expense = await fixture.saveExpense({ amount: '40', currency: 'GBP' });
    await recordPayment(fixture.store, fixture.trip, { payerId, payeeId, amount: '24' });
    await fixture.receiveRates('GBP', { EUR: 1.25 });
    expect(await fixture.listBalances()).toEqual(['0.00', '0.00']);
    const editedExpense = await fixture.saveExpense({ merchant: 'Pub' }, expense);
    expect(await fixture.listBalances()).toEqual(['0.00', '0.00']);
    await fixture.changeHomeCurrency('GBP');
    await fixture.saveExpense({ notes: 'Quiz night' }, editedExpense);
    expect(await fixture.listBalances()).toEqual(['0.00', '0.00']);
  });

  it('keeps the rest of a partly paid debt, also in a new home currency', async () => {
    const fixture = await createBudgetFixture('EUR', ['A', 'B']);
    const [payeeId, payerId] = fixture.travelerIds;
    await fixture.saveExpense({ amount: '60' });
    await recordPayment(fixture.store, fixture.trip, { payerId, payeeId, amount: '12,50' });
    expect(await fixture.listBalances()).toEqual(['17.50', '-17.50']);
    await fixture.changeHomeCurrency('JPY');
    expect(calculateBalances(await fixture.loadBudget()).isComplete).toBe(false);
    await fixture.receiveRates('EUR', { JPY: 160 });
    expect(await fixture.listBalances()).toEqual(['2800', '-2800']);
  });

  it.each(['', '0', '-5', 'some'])('refuses a payment of %j', async amount => {
    const { store, trip, travelerIds } = await createBudgetFixture('EUR', ['A', 'B']);
    const [payeeId, payerId] = travelerIds;
    await expect(recordPayment(store, trip, { payerId, payeeId, amount })).rejects.toMatchObject({
      issues: [{ field: 'amount' }],
    });
  });
});

describe('travelers', () => {
  it('a removed traveler keeps name and balance, and joins no new expense', async () => {
    const fixture = await createBudgetFixture('EUR', ['A', 'D']);
    const [payerId, removedId] = fixture.travelerIds;
    await fixture.saveExpense({ amount: '10' });
    await fixture.saveExpense({ amount: '30' });
    await setTravelerArchived(fixture.store, removedId, true);
    const { data } = await fixture.saveExpense({ amount: '5' });
    expect(data.splitAmong).toEqual([payerId]);
    expect(await fixture.listBalances()).toEqual(['20.00', '-20.00']);
    expect((await fixture.loadBudget()).travelers[1].data.name).toBe('D');
    expect((await addTraveler(fixture.store, fixture.trip.id, 'd')).id).toBe(removedId);
  });

  it('needs none for a solo trip, whose expenses stay personal when others join', async () => {
    const fixture = await createBudgetFixture('EUR');
    await fixture.saveExpense({ amount: '12' });
    await addTraveler(fixture.store, fixture.trip.id, 'A');
    expect(calculateTotals(await fixture.loadBudget()).total).toBe('12.00');
    expect(await fixture.listBalances()).toEqual(['0.00']);
  });

  it.each([
    [' ', 'required'],
    [' ZOE\u0308 ', 'travelerNameTaken'],
  ])('refuses the name %j', async (name, code) => {
    const { store, trip } = await createBudgetFixture('EUR', ['Zoë']);
    const traveler = await addTraveler(store, trip.id, 'Zoe');
    await expect(addTraveler(store, trip.id, name)).rejects.toMatchObject({ issues: [{ code }] });
    await expect(renameTraveler(store, traveler, name)).rejects.toMatchObject({
      issues: [{ code }],
    });
  });
});
