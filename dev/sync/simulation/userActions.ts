import { EMERGENCY_INFO_ID } from '@stopfolio/core/records/emergencyInfoDeclaration';
import { createEmptyBase, type EditBase } from '@stopfolio/core/records/merge/editBase';
import type { AnyRecord } from '@stopfolio/core/records/recordTypes';
import { findRecords } from '@stopfolio/core/storage/recordQueries';
import {
  listConflicts,
  listDiscardedConflicts,
  listFieldDifferences,
} from '@stopfolio/core/trash/conflicts';
import { deleteRecord, restoreRecord } from '@stopfolio/core/trash/deleteRecord';
import {
  dismissConflict,
  listNewestValues,
  restoreConflict,
} from '@stopfolio/core/trash/resolveConflict';
import { addCard } from '../cardFixtures';
import { createChange, EDITABLE_TYPES, getCoordinate, type EditableType } from './createChange';
import { isTokenOfUser, listTokens } from './EditLedger';
import type { Action, SimulatedUser, Simulation } from './Simulation';

type OpenedRecord = EditBase & { type: string; data: Record<string, unknown> };

export const USER_ACTIONS: Action[] = [
  { weight: 1, perform: createCard },
  { weight: 24, perform: editLiveRecord },
  { weight: 4, perform: editEmergencyInfo },
  { weight: 8, perform: toggleDraft, isEnabled: ({ isLegacy }) => !isLegacy },
  { weight: 3, perform: fillLatitude },
  { weight: 4, perform: toggleDeleted, isEnabled: ({ profile }) => profile.hasDeletes },
  {
    weight: 6,
    perform: resolveConflict,
    isEnabled: ({ profile, isLegacy }) => profile.hasDeletes && !isLegacy,
  },
];

export async function createCard(
  { ledger, tripId }: Simulation,
  user: SimulatedUser,
): Promise<void> {
  const title = ledger.createToken(user.index);
  const { id, updatedAt } = await addCard(user.device, { tripId, title });
  ledger.edits.set(title, { recordId: id, target: 'title', updatedAt });
}

async function pickRecord(
  { random }: Simulation,
  { device }: SimulatedUser,
  deleted?: boolean,
): Promise<AnyRecord | undefined> {
  const records = await findRecords(device.store, { types: EDITABLE_TYPES, deleted });
  const choices = records.map(record => ({ record, weight: record.type === 'card' ? 3 : 1 }));
  return random.pickWeighted(choices)?.record;
}

async function editLiveRecord(simulation: Simulation, user: SimulatedUser): Promise<void> {
  const record = await pickRecord(simulation, user, false);
  await (record && saveChange(simulation, user, record));
}

/** Each device creates the Emergency Card for itself. */
async function editEmergencyInfo(simulation: Simulation, user: SimulatedUser): Promise<void> {
  const info = await user.device.store.getRecord('emergencyInfo', EMERGENCY_INFO_ID);
  const emptyInfo = { ...createEmptyBase(EMERGENCY_INFO_ID), type: 'emergencyInfo' };
  await saveChange(simulation, user, info ?? emptyInfo);
}

/** Opens a draft, or saves the one that was opened many steps ago. */
async function toggleDraft(simulation: Simulation, user: SimulatedUser): Promise<void> {
  const { draftBase } = user;
  user.draftBase = draftBase ? undefined : await pickRecord(simulation, user, false);
  await (draftBase && saveChange(simulation, user, draftBase));
}

async function saveChange(
  simulation: Simulation,
  user: SimulatedUser,
  base: OpenedRecord,
): Promise<void> {
  const { ledger, profile } = simulation;
  if (
    profile.isDisjoint &&
    (user.draftBase?.id === base.id || lacksOwnEdit(simulation, user, base))
  ) {
    return;
  }
  const type = base.type as EditableType;
  const token = ledger.createToken(user.index);
  const { patch, target } = await createChange(simulation, user, { type, data: base.data, token });
  const data = { ...base.data, ...patch };
  const { updatedAt } = await user.device.store.runTransaction(transaction =>
    transaction.saveRecord(type, data, base),
  );
  ledger.discardTokens(base.data, data);
  if (target) {
    ledger.edits.set(token, { recordId: base.id, target, updatedAt });
  }
}

/** A device can hold a winner before the conflict with its own edit. A second edit is concurrent. */
function lacksOwnEdit({ ledger }: Simulation, user: SimulatedUser, base: OpenedRecord): boolean {
  const tokens = listTokens(base.data);
  return [...ledger.edits].some(
    ([token, { recordId }]) =>
      recordId === base.id &&
      isTokenOfUser(token, user.index) &&
      ledger.discardedTokens.has(token) === tokens.includes(token),
  );
}

async function fillLatitude(simulation: Simulation, user: SimulatedUser): Promise<void> {
  const record = await pickRecord(simulation, user, false);
  if (record?.type === 'card' && record.data.address) {
    await user.device.store.runTransaction(transaction =>
      transaction.fillEmptyFields('card', record.id, { lat: getCoordinate(record.data.address) }),
    );
  }
}

export async function toggleDeleted(simulation: Simulation, user: SimulatedUser): Promise<void> {
  const { store } = user.device;
  const record = await pickRecord(simulation, user);
  if (record?.deleted) {
    await restoreRecord(store, record);
  } else if (record && record.type !== 'emergencyInfo') {
    const records =
      record.type === 'trip'
        ? await findRecords(store, { tripId: record.id, deleted: false })
        : [record];
    records.forEach(deletedRecord => simulation.ledger.recordDeletion(deletedRecord));
    await deleteRecord(store, record);
  }
}

/** Dismisses a conflict or restores some of its values, and sometimes undoes that. */
async function resolveConflict({ random, ledger }: Simulation, user: SimulatedUser): Promise<void> {
  const { store } = user.device;
  const choice = random.pickItem(['dismiss', 'restoreAll', 'restoreOne', 'restoreDiscarded']);
  const listDetails = choice === 'restoreDiscarded' ? listDiscardedConflicts : listConflicts;
  const details = random.pickItem(await listDetails(store));
  if (!details) {
    return;
  }
  const values =
    choice === 'dismiss'
      ? details.lostValues
      : listNewestValues(details).slice(0, choice === 'restoreOne' ? 1 : undefined);
  const undoResolution = await (choice === 'dismiss'
    ? dismissConflict(store, details)
    : restoreConflict(store, details, values));
  if (undoResolution && random.getInteger(3) === 0) {
    return undoResolution();
  }
  for (const { loserValue, winnerValue } of listFieldDifferences(details, values)) {
    ledger.discardTokens(choice === 'dismiss' ? loserValue : winnerValue);
  }
}
