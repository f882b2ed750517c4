import { v4 as createUuid } from 'uuid';
import { addFile } from '../cardFixtures';
import { getTokenNumber, isTokenOfUser, listTokens } from './EditLedger';
import type { SimulatedUser, Simulation } from './Simulation';

type Data = Record<string, unknown>;

export interface Change {
  patch: Data;
  /** The field or item that gets the token. A removal or a reorder has none. */
  target?: string;
}

interface EditableList {
  field: string;
  /** Absent when an item is identified by its content. */
  idField?: string;
  createItem(token: string, user: SimulatedUser): Data | Promise<Data>;
}

const ATTACHMENTS: EditableList = {
  field: 'attachments',
  idField: 'mediaId',
  createItem: async (name, { device }) => ({ ...(await addFile(device)), name }),
};
const TRAVELERS: EditableList = {
  field: 'travelers',
  idField: 'id',
  createItem: name => ({ id: createUuid(), name }),
};
const CONTACTS: EditableList = { field: 'contacts', createItem: phone => ({ label: '', phone }) };

/** Each type has one field per user, for the disjoint profile. */
const EDITABLE_PARTS = {
  card: { fields: ['title', 'notes', 'address'], lists: [ATTACHMENTS, ATTACHMENTS, TRAVELERS] },
  emergencyInfo: { fields: ['allergies', 'insurer', 'policyNumber'], lists: [CONTACTS] },
  trip: { fields: ['name'], lists: [] },
};

export type EditableType = keyof typeof EDITABLE_PARTS;

export const EDITABLE_TYPES = Object.keys(EDITABLE_PARTS) as EditableType[];

/** Both coordinates of an address. A merge must keep the three together. */
export function getCoordinate(address: string): number {
  return getTokenNumber(address) % 90;
}

/** A change to one field, or to one list. */
export async function createChange(
  simulation: Simulation,
  user: SimulatedUser,
  { type, data, token }: { type: EditableType; data: Data; token: string },
): Promise<Change> {
  const { random, profile } = simulation;
  const { fields, lists } = EDITABLE_PARTS[type];
  const list = random.getInteger(5) < 3 && random.pickItem(lists);
  if (list) {
    return changeList(simulation, user, { list, items: (data[list.field] ?? []) as Data[], token });
  }
  const field = profile.isDisjoint ? fields[user.index] : random.pickItem(fields);
  const coordinates = field === 'address' && { lon: getCoordinate(token), lat: null };
  return field ? { target: field, patch: { [field]: token, ...coordinates } } : { patch: {} };
}

async function changeList(
  { random, profile, ledger }: Simulation,
  user: SimulatedUser,
  { list, items, token }: { list: EditableList; items: Data[]; token: string },
): Promise<Change> {
  const getTarget = (item: Data): string => String(item[list.idField ?? 'phone']);
  const item = random.pickItem(
    items.filter(entry => !profile.isDisjoint || isTokenOfUser(listTokens(entry)[0], user.index)),
  );
  const operation = random.pickItem(['add', 'add', 'remove', 'rename', 'reverse']);
  const buildChange = (newItems: Data[], changedItem?: Data): Change => ({
    patch: { [list.field]: newItems },
    target: changedItem && getTarget(changedItem),
  });
  if (!item || operation === 'add') {
    const addedItem = await list.createItem(token, user);
    return buildChange([...items, addedItem], addedItem);
  }
  if (operation === 'reverse') {
    return buildChange([...items].reverse());
  }
  const keepsIdentity = operation === 'rename' && list.idField;
  (keepsIdentity ? ledger.renamedTargets : ledger.removedTargets).add(getTarget(item));
  if (operation === 'remove') {
    return buildChange(items.filter(entry => entry !== item));
  }
  const renamedItem = keepsIdentity ? { ...item, name: token } : await list.createItem(token, user);
  return buildChange(
    items.map(entry => (entry === item ? renamedItem : entry)),
    renamedItem,
  );
}
