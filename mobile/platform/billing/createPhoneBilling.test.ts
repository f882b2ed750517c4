import NativeStoreBilling from '../specs/NativeStoreBilling';
import { createPhoneBilling } from './createPhoneBilling';

jest.mock('../specs/NativeStoreBilling', () => ({
  getProducts: jest.fn(),
  purchaseProduct: jest.fn(),
  getPurchases: jest.fn(),
  acknowledgePurchase: jest.fn(),
  syncPurchases: jest.fn(),
}));

const YEARLY_ID = 'app.stopfolio.pro.yearly';
const MONTHLY_ID = 'app.stopfolio.pro.monthly';
const NOW = '2027-05-01T10:00:00.000Z';
const EXPIRY = '2028-05-01T10:00:00.000Z';

const nativeModule = jest.mocked(NativeStoreBilling);
const billing = createPhoneBilling();

function setPurchases(...overrides) {
  const purchase = {
    productId: YEARLY_ID,
    token: 'token-1',
    isPending: false,
    isAcknowledged: true,
  };
  nativeModule.getPurchases.mockResolvedValue(
    overrides.map(fields => ({ ...purchase, ...fields })),
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(NOW));
  nativeModule.purchaseProduct.mockResolvedValue('completed');
  setPurchases();
});

test('lists the yearly product first, whatever order the store answers in', async () => {
  const monthly = {
    id: MONTHLY_ID,
    title: 'Monthly',
    displayPrice: '2,99 €',
    billingPeriod: 'P1M',
  };
  const yearly = { id: YEARLY_ID, title: 'Yearly', displayPrice: '19,99 €', billingPeriod: 'P1Y' };
  nativeModule.getProducts.mockResolvedValue([monthly, yearly]);
  expect(await billing.getProducts()).toEqual([yearly, monthly]);
});

test('a completed purchase is acknowledged and grants Pro until its expiry', async () => {
  setPurchases({ isAcknowledged: false, expiresAtMs: Date.parse(EXPIRY) });
  expect(await billing.purchase(YEARLY_ID)).toEqual({
    status: 'purchased',
    entitlement: { pro: true, expiresAt: EXPIRY, checkedAt: NOW },
  });
  expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['token-1']]);
});

test.each(['cancelled', 'pending'])('reports a %s store sheet', async status => {
  nativeModule.purchaseProduct.mockResolvedValue(status);
  expect(await billing.purchase(YEARLY_ID)).toEqual({ status });
});

test('an unpaid Play purchase is pending, and is acknowledged once it is paid', async () => {
  setPurchases({ isPending: true, isAcknowledged: false });
  expect(await billing.purchase(YEARLY_ID)).toEqual({ status: 'pending' });
  expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();

  setPurchases({ isAcknowledged: false });
  expect(await billing.getEntitlement()).toEqual({ pro: true, expiresAt: null, checkedAt: NOW });
  expect(nativeModule.acknowledgePurchase).toHaveBeenCalledTimes(1);
});

test('a failed acknowledgement grants Pro and is repeated by the next check', async () => {
  setPurchases({ isAcknowledged: false });
  nativeModule.acknowledgePurchase.mockRejectedValue(new Error('service unavailable'));
  expect(await billing.purchase(YEARLY_ID)).toMatchObject({ status: 'purchased' });
  await billing.getEntitlement();
  expect(nativeModule.acknowledgePurchase).toHaveBeenCalledTimes(2);
});

test('rejects a refused purchase, and one that the store does not list', async () => {
  await expect(billing.purchase(YEARLY_ID)).rejects.toThrow('lists no purchase');
  nativeModule.purchaseProduct.mockRejectedValue(new Error('declined'));
  await expect(billing.purchase(YEARLY_ID)).rejects.toThrow('declined');
});

test('restore reads the purchases that the synchronization brought', async () => {
  nativeModule.syncPurchases.mockImplementation(async () => setPurchases({}));
  expect(await billing.restore()).toMatchObject({ pro: true });
  expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
});

test('Pro lapses when the store lists no Pro product', async () => {
  setPurchases({ productId: 'other.product' });
  expect(await billing.getEntitlement()).toEqual({ pro: false, expiresAt: null, checkedAt: NOW });
});

test('Pro continues through a billing grace period', async () => {
  setPurchases({ expiresAtMs: Date.parse(NOW) - 1 });
  expect(await billing.getEntitlement()).toMatchObject({ pro: true, expiresAt: null });
});

test('an unreachable store rejects instead of reporting a lapse', async () => {
  nativeModule.getPurchases.mockRejectedValue(new Error('disconnected'));
  await expect(billing.getEntitlement()).rejects.toThrow('disconnected');
});

test('proves only the paid Pro purchases', async () => {
  setPurchases({ signedData: 'jws' }, { isPending: true }, { productId: 'other' });
  expect(await billing.listProofs()).toEqual([{ store: 'appStore', signedData: 'jws' }]);
});
