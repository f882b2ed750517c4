import { v4 as createUuid } from 'uuid';
import { requireStampedData } from '../records/merge/editedVersions';
import { listLostUnits } from '../records/merge/mergeVersions';
import { copyUnits } from '../records/merge/units';
import { getOwningTripId } from '../records/recordData';
import type { RecordEnvelope, RecordKey } from '../records/recordTypes';
import { formatStamp, getHistory, setHistories } from '../records/stamps';
import type { RecordStore } from '../storage/RecordStore';
import type { Transaction } from '../storage/Transaction';
import { deleteEmptyConflict, mergeConflicts, readLoser } from '../sync/mergeConflicts';
import { listConflicts, type ConflictDetails, type LostValue } from './conflicts';
import { restoreTrip } from './deleteRecord';

export type UndoResolution = () => Promise<void>;

/** Keeps the record as it is. The other values move to "Recently deleted". */
export async function dismissConflict(
  store: RecordStore,
  { conflicts }: ConflictDetails,
): Promise<UndoResolution> {
  const setDeleted = (deleted: boolean): Promise<void> =>
    store.runTransaction(async transaction => {
      for (const conflict of conflicts) {
        await transaction.setDeleted(conflict, deleted);
      }
    });
  await setDeleted(true);
  return () => setDeleted(false);
}

/** One value for each unit: that of the newest version. */
export function listNewestValues({ lostValues }: ConflictDetails): LostValue[] {
  return lostValues.filter(
    value => value === lostValues.find(({ unitKey }) => unitKey === value.unitKey),
  );
}

/**
 * Gives the record `lostValues`, and moves the values that they replace to "Recently deleted". A
 * deleted record is restored first, with its trip; that has no undo, as it can be deleted again.
 */
export async function restoreConflict(
  store: RecordStore,
  details: ConflictDetails,
  lostValues = listNewestValues(details),
): Promise<UndoResolution | null> {
  const { loser, winner } = details;
  // A discarded value can also be waiting in another conflict.
  const restoredStamps = lostValues.flatMap(({ history }) => history);
  const keepsWaiting = (await listConflicts(store, loser.id))
    .flatMap(waiting => waiting.lostValues.flatMap(({ history }) => history))
    .some(stamp => restoredStamps.includes(stamp));
  const replacedValues = await store.runTransaction(async transaction => {
    const tripId = getOwningTripId(winner ?? loser);
    await (tripId && restoreTrip(store, transaction, tripId));
    if (!(await transaction.findEnvelope(loser))) {
      await transaction.mergeRecord({ ...loser, ...lostValues[0]?.version });
    }
    return swapValues(transaction, loser, lostValues, { keepsWaiting: false });
  });
  const undoRestore: UndoResolution = () =>
    store.runTransaction(async transaction => {
      await swapValues(transaction, loser, replacedValues, { keepsWaiting });
    });
  return winner && undoRestore;
}

/** Writes `values`, and returns those replaced, which become a conflict: live if `keepsWaiting`. */
async function swapValues(
  transaction: Transaction,
  key: RecordKey,
  values: LostValue[],
  { keepsWaiting }: { keepsWaiting: boolean },
): Promise<LostValue[]> {
  const stored = await transaction.getEnvelope(key);
  const current = requireStampedData(stored);
  const unitKeys = values.map(({ unitKey }) => unitKey);
  // The user has seen both values, so the edit descends from both.
  const stamps = setHistories(current.stamps, unitKeys, unitKey => [
    ...getHistory(current.stamps, unitKey),
    ...values.flatMap(value => (value.unitKey === unitKey ? value.history : [])),
  ]);
  const data = values.reduce(
    (result, { unitKey, version }) => copyUnits(current.type, result, version.data, [unitKey]),
    current.data,
  );
  const edited = await transaction.writeEdit(stored, { ...current, stamps }, data);
  await deleteRestoredConflicts(transaction, edited);
  await mergeConflicts(transaction);

  // No history lists this stamp, so exactly these units count as lost.
  const history = [formatStamp(0, createUuid())];
  const version = { ...current, stamps: setHistories(current.stamps, unitKeys, () => history) };
  const { id, updatedAt, versionId } = stored;
  const conflict = transaction.createRecord('conflict', { ...version, id, updatedAt, versionId });
  if (!keepsWaiting) {
    await transaction.setDeleted(conflict, true);
  }
  return unitKeys.map(unitKey => ({ unitKey, version, history }));
}

async function deleteRestoredConflicts(
  transaction: Transaction,
  record: RecordEnvelope,
): Promise<void> {
  const result = requireStampedData(record);
  for (const conflict of await transaction.listConflicts()) {
    const loser = conflict.data.id === record.id && readLoser(conflict);
    if (loser && listLostUnits(loser, result).length === 0) {
      await deleteEmptyConflict(transaction, conflict);
    }
  }
}
