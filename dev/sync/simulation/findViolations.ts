import { isDerivedId } from '@stopfolio/core/records/derivedVersions';
import type { RecordEnvelope } from '@stopfolio/core/records/recordTypes';
import { listConflicts, listFieldDifferences } from '@stopfolio/core/trash/conflicts';
import { listEnvelopes, type TestDevice } from '../TestDevice';
import { getCoordinate } from './createChange';
import { listTokens } from './EditLedger';
import type { Simulation } from './Simulation';

/** By the name of an invariant: the tokens, ids or device indexes that break it. */
type Violations = Record<string, unknown[] | false | undefined>;

/** Checks the settled devices against the ledger. Returns one line per broken invariant. */
export async function findViolations(simulation: Simulation): Promise<string[]> {
  const newDevice = simulation.account.devices.at(-1)!;
  const records = await listEnvelopes(newDevice);
  const violations = {
    ...(await checkConvergence(simulation, records)),
    ...(await checkEdits(simulation, records, newDevice)),
    ...checkRecords(simulation, records),
  };
  return Object.entries(violations).flatMap(([name, offenders]) =>
    offenders && offenders.length > 0 ? [`${name}: ${offenders.join(', ')}`] : [],
  );
}

async function checkConvergence(
  { account }: Simulation,
  records: RecordEnvelope[],
): Promise<Violations> {
  const [notConverged, outboxNotEmpty, fileMissing]: [number[], number[], string[]] = [[], [], []];
  for (const [index, device] of account.devices.entries()) {
    if (JSON.stringify(await listEnvelopes(device)) !== JSON.stringify(records)) {
      notConverged.push(index);
    }
    if ((await device.database.queryRows('SELECT 1 FROM outbox')).length > 0) {
      outboxNotEmpty.push(index);
    }
    const sql = 'SELECT media_id AS id FROM media_references';
    const references = await device.database.queryRows<{ id: string }>(sql);
    fileMissing.push(
      ...references.map(({ id }) => id).filter(id => !device.fileStore.files.has(id)),
    );
  }
  return { notConverged, outboxNotEmpty, fileMissing: account.syncsMedia && fileMissing };
}

async function checkEdits(
  { ledger, profile }: Simulation,
  records: RecordEnvelope[],
  { store }: TestDevice,
): Promise<Violations> {
  const liveTokens = selectLiveRecords(records).flatMap(({ data }) => listTokens(data));
  const conflicts = await listConflicts(store);
  const offeredTokens = conflicts
    .flatMap(details => listFieldDifferences(details))
    .flatMap(({ loserValue }) => listTokens(loserValue));
  const liveEdits = liveTokens.flatMap(token => ledger.edits.get(token) ?? []);
  const unappliedTokens = [...ledger.edits.keys()].filter(
    token => !ledger.discardedTokens.has(token) && !liveTokens.includes(token),
  );
  const lostToLaterEdit = (token: string): boolean => {
    const { recordId, target, updatedAt } = ledger.edits.get(token)!;
    return (
      ledger.removedTargets.has(target) ||
      liveEdits.some(
        live => live.recordId === recordId && live.target === target && live.updatedAt >= updatedAt,
      )
    );
  };
  return {
    editLost: unappliedTokens.filter(token => !offeredTokens.includes(token)),
    duplicateItem: liveTokens.filter((token, index) => liveTokens.indexOf(token) !== index),
    disjointEditNotApplied: profile.isDisjoint && unappliedTokens,
    redundantConflict: profile.isDisjoint && conflicts.map(({ loser }) => loser.id),
    latestDidNotWin:
      !profile.hasDeletes && unappliedTokens.filter(token => !lostToLaterEdit(token)),
    removedItemReturned:
      !profile.hasDeletes &&
      liveEdits
        .map(({ target }) => target)
        .filter(target => ledger.removedTargets.has(target) && !ledger.renamedTargets.has(target)),
  };
}

function checkRecords({ ledger, profile }: Simulation, records: RecordEnvelope[]): Violations {
  const liveRecords = selectLiveRecords(records);
  const trip = liveRecords.find(({ type }) => type === 'trip');
  const listIds = (offenders: RecordEnvelope[]): string[] => offenders.map(({ id }) => id);
  const wasDeleted = ({ ancestors, versionId }: RecordEnvelope): boolean =>
    ledger.deletedVersionIds.has([...ancestors, versionId].filter(id => !isDerivedId(id)).at(-1)!);
  return {
    groupSplit: listIds(liveRecords.filter(hasForeignCoordinate)),
    // A server's restore may bring back a version whose tombstone was purged.
    revivedWithoutEdit: !profile.hasServerRestores && listIds(liveRecords.filter(wasDeleted)),
    tripReturnedIncomplete:
      trip &&
      listIds(
        records.filter(
          ({ stamps, updatedAt }) => stamps?.deletedWithTrip && updatedAt <= trip.updatedAt,
        ),
      ),
  };
}

function hasForeignCoordinate({ data: { address, lat, lon } }: RecordEnvelope): boolean {
  const coordinate = address ? getCoordinate(String(address)) : null;
  return (lon ?? null) !== coordinate || (lat ?? coordinate) !== coordinate;
}

function selectLiveRecords(records: RecordEnvelope[]): RecordEnvelope[] {
  return records.filter(({ type, deleted }) => !deleted && type !== 'conflict');
}
