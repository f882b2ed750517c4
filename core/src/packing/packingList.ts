import type { PackingItem } from '../records/recordTypes';
import { countRecordsByTrip } from '../storage/recordQueries';
import type { RecordStore } from '../storage/RecordStore';
import { assertNoIssues, findMissingFields } from '../foundation/validation/ValidationError';
import type { EditBase } from '../records/merge/editBase';

export interface PackingEntry {
  name: string;
  category: string;
}

export interface PackingProgress {
  packedCount: number;
  itemCount: number;
  /** Rounded, but 100 only when everything is packed. Null when there are no items. */
  percent: number | null;
}

export interface PackingGroup {
  category: string;
  items: PackingItem[];
}

const foldText = (text: string): string =>
  text.normalize().trim().replace(/\s+/g, ' ').toLowerCase();
const getEntryKey = ({ category, name }: PackingEntry): string =>
  `${foldText(category)}\n${foldText(name)}`;

export function getPackingProgress(items: PackingItem[]): PackingProgress {
  const itemCount = items.length;
  const packedCount = items.filter(item => item.data.packed).length;
  const percent = Math.min(
    packedCount < itemCount ? 99 : 100,
    Math.round((100 * packedCount) / itemCount),
  );
  return { packedCount, itemCount, percent: itemCount === 0 ? null : percent };
}

/** Groups in the order of their first item. Categories that differ only in case are one. */
export function groupPackingItems(items: PackingItem[]): PackingGroup[] {
  const groups = new Map<string, PackingGroup>();
  for (const item of [...items].sort(
    (left, right) => left.data.order - right.data.order || (left.id < right.id ? -1 : 1),
  )) {
    const key = foldText(item.data.category);
    const group = groups.get(key) ?? { category: item.data.category, items: [] };
    group.items.push(item);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** Splits a typed or pasted list at line ends, semicolons and commas outside numbers and brackets. */
export function splitItemNames(text: string): string[] {
  return text
    .split(/[\r\n;、，]|,(?!\d)(?![^()\n]{0,80}\))/)
    .map(name =>
      name
        .replace(/^\s*(([-*•–☐]|\[ ?\]|\d+[.)](?=\s))\s*)+/, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean);
}

/** Adds the entries that the trip lacks, unpacked, and resolves to their count. */
export function addPackingItems(
  store: RecordStore,
  tripId: string,
  entries: PackingEntry[],
): Promise<number> {
  return store.runTransaction(async transaction => {
    const items = await store.listRecords('packingItem', tripId);
    const usedKeys = new Set(items.map(item => getEntryKey(item.data)));
    const firstOrder = items.reduce((order, item) => Math.max(order, item.data.order + 1), 0);
    const newEntries = entries.filter(
      entry => !usedKeys.has(getEntryKey(entry)) && usedKeys.add(getEntryKey(entry)),
    );
    newEntries.forEach(({ name, category }, index) =>
      transaction.createRecord('packingItem', {
        tripId,
        name,
        category,
        order: firstOrder + index,
      }),
    );
    return newEntries.length;
  });
}

export async function copyPackingList(
  store: RecordStore,
  sourceTripId: string,
  targetTripId: string,
): Promise<number> {
  const groups = groupPackingItems(await store.listRecords('packingItem', sourceTripId));
  return addPackingItems(
    store,
    targetTripId,
    groups.flatMap(group => group.items.map(item => item.data)),
  );
}

export async function editPackingItem(
  store: RecordStore,
  tripId: string,
  entry: PackingEntry,
  base: EditBase,
): Promise<PackingItem> {
  assertNoIssues(findMissingFields(entry, ['name']));
  return store.runTransaction(transaction =>
    transaction.saveRecord('packingItem', { ...entry, tripId }, base),
  );
}

export function setItemPacked(
  store: RecordStore,
  itemId: string,
  packed: boolean,
): Promise<PackingItem> {
  return store.runTransaction(transaction =>
    transaction.updateRecord('packingItem', itemId, { packed }),
  );
}

export function countPackingItemsByTrip(store: RecordStore): Promise<Record<string, number>> {
  return countRecordsByTrip(store, 'packingItem');
}
