import type { RecordData, RecordType } from '../records/recordTypes';
import type { RecordStore } from './RecordStore';

/**
 * Of the trips in `homeCurrency`, those with an expense that lacks a rate or with an amount recorded
 * in another home currency. It compares serialized fields, as Android's SQLite has no JSON
 * functions, so that no expense is parsed.
 */
export async function listTripIdsNeedingRates(
  store: RecordStore,
  homeCurrency: string,
): Promise<string[]> {
  const rows = await store.database.queryRows<{ id: string }>(
    `SELECT id FROM records AS trip WHERE type = 'trip' AND deleted = 0 AND instr(data, ?) > 0
      AND EXISTS (SELECT 1 FROM records WHERE trip_id = trip.id AND deleted = 0
        AND type IN ('expense', 'settlementPayment')
        AND (instr(data, ?) = 0 OR instr(data, CASE type WHEN 'expense' THEN ? ELSE ? END) = 0))`,
    [
      serializeField<'trip'>('homeCurrency', homeCurrency),
      // The start of any rate.
      serializeField<'expense'>('rateToHome', '').slice(0, -1),
      serializeField<'expense'>('homeCurrency', homeCurrency),
      serializeField<'settlementPayment'>('currency', homeCurrency),
    ],
  );
  return rows.map(({ id }) => id);
}

/** The result cannot occur inside a string value, where JSON escapes every quotation mark. */
function serializeField<Type extends RecordType>(
  field: keyof RecordData<Type> & string,
  value: string,
): string {
  return `${JSON.stringify(field)}:${JSON.stringify(value)}`;
}
