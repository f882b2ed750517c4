import { createBrowserBilling } from './createBrowserBilling';

const REPORT = { pro: true, expiresAt: null, checkedAt: '2027-05-01T00:00:00.000Z' };

test.each([
  REPORT,
  { ...REPORT, expiresAt: '2028-05-01T00:00:00.000Z' },
  { ...REPORT, pro: false },
])('restore returns %j unchanged', async report => {
  expect(await createBrowserBilling(async () => report).restore()).toEqual(report);
});

test('sells nothing, and rejects when the account cannot be read', async () => {
  const billing = createBrowserBilling(() => Promise.reject(new Error('signed out')));
  expect(await billing.getProducts()).toEqual([]);
  await expect(billing.purchase('pro.yearly')).rejects.toThrow('productId (pro.yearly)');
  await expect(billing.getEntitlement()).rejects.toThrow('signed out');
});
