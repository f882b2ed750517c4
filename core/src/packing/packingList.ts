import type { PackingItem } from '../records/recordTypes';
import { countRecordsByTrip } from '../storage/recordQueries';
import type { RecordStore } from '../storage/RecordStore';
import { assertNoIssues, findMissingFields } from '../foundation/validation/ValidationError';
import type { EditBase } from '../records/merge/editBase';

export interface PackingEntry {
  name: string;
  category: string;
  packed?: boolean;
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

/** Adds the entries that the trip lacks, and resolves to them. */
export function addPackingItems(
  store: RecordStore,
  tripId: string,
  entries: PackingEntry[],
): Promise<PackingItem[]> {
  return store.runTransaction(async transaction => {
    const items = await store.listRecords('packingItem', tripId);
    const usedKeys = new Set(items.map(item => getEntryKey(item.data)));
    const firstOrder = items.reduce((order, item) => Math.max(order, item.data.order + 1), 0);
    const newEntries = entries.filter(
      entry => !usedKeys.has(getEntryKey(entry)) && usedKeys.add(getEntryKey(entry)),
    );
    return newEntries.map((entry, index) =>
      transaction.createRecord('packingItem', { ...entry, tripId, order: firstOrder + index }),
    );
  });
}

export async function copyPackingList(
  store: RecordStore,
  sourceTripId: string,
  targetTripId: string,
): Promise<number> {
  const groups = groupPackingItems(await store.listRecords('packingItem', sourceTripId));
  const entries = groups.flatMap(({ items }) =>
    items.map(({ data: { name, category } }) => ({ name, category })),
  );
  return (await addPackingItems(store, targetTripId, entries)).length;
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
