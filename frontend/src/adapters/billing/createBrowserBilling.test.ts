import { hasProAccess } from '@stopfolio/core/pro/proAccess';
import { createBrowserBilling } from './createBrowserBilling';

const REPORT = { pro: true, expiresAt: null, checkedAt: '2027-05-01T00:00:00.000Z' };

test('a report without an expiry lapses 45 days after the phone checked it', async () => {
  const entitlement = await createBrowserBilling(async () => REPORT).getEntitlement();
  expect(hasProAccess(entitlement, Date.parse('2027-06-14T23:59:00Z'))).toBe(true);
  expect(hasProAccess(entitlement, Date.parse('2027-06-15T00:00:00Z'))).toBe(false);
});

test.each([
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
