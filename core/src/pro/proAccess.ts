import * as z from 'zod';
import type { Entitlement } from '../foundation/adapters/Billing';

export const PRO_FEATURES = [
  'receiptScan',
  'smartPaste',
  'flightStatus',
  'routeMap',
  'widgets',
  'pdfExport',
] as const;

export type ProFeature = (typeof PRO_FEATURES)[number];

export const entitlementSchema = z.object({
  pro: z.boolean(),
  expiresAt: z.iso.datetime().nullable(),
  checkedAt: z.iso.datetime(),
}) satisfies z.ZodType<Entitlement>;

/** Decides access to every Pro action. Reading existing data never depends on it. */
export function hasProAccess(entitlement: Entitlement | null, timeMs: number): boolean {
  return (
    entitlement !== null &&
    entitlement.pro &&
    (entitlement.expiresAt === null || timeMs < Date.parse(entitlement.expiresAt))
  );
}
