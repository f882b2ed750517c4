import { isJsonEqual } from '../../foundation/isJsonEqual';
import { getDeclaration, type RecordType } from '../recordTypes';

// A unit is what merges as a whole. Its key is `field`, `#group`, `list/itemKey`, or `list` for the
// order of a list's items.

type Data = Record<string, unknown>;

/** Values by unit key. A group's is an object of its fields, and an order's is its item keys. */
export type Units = Map<string, unknown>;

const GROUP_PREFIX = '#';
const ITEM_SEPARATOR = '/';

export function splitUnits(type: RecordType, data: Data): Units {
  const { mergeGroups = {}, keyedLists = {} } = getDeclaration(type);
  const units: Units = new Map(Object.entries(data));
  for (const [name, fields] of Object.entries(mergeGroups)) {
    fields.forEach(field => units.delete(field));
    units.set(GROUP_PREFIX + name, Object.fromEntries(fields.map(field => [field, data[field]])));
  }
  for (const [field, getItemKey] of Object.entries(keyedLists)) {
    const itemKeys = (data[field] as never[]).map(item => {
      let key = field + ITEM_SEPARATOR + getItemKey?.(item);
      while (units.has(key)) {
        key += '+';
      }
      units.set(key, item);
      return key;
    });
    units.set(field, itemKeys);
  }
  return units;
}

/** The inverse of `splitUnits`. */
export function joinUnits(type: RecordType, units: Units): Data {
  return Object.fromEntries(
    [...units].flatMap(([key, value]): [string, unknown][] => {
      if (isListOrder(type, key)) {
        return [[key, (value as string[]).flatMap(itemKey => units.get(itemKey) ?? [])]];
      }
      if (findGroupFields(type, key)) {
        return Object.entries(value as Data);
      }
      return findListField(type, key) || value === undefined ? [] : [[key, value]];
    }),
  );
}

/** `target` with the units `keys` of `source`. */
export function copyUnits(type: RecordType, target: Data, source: Data, keys: string[]): Data {
  const [targetUnits, sourceUnits] = [splitUnits(type, target), splitUnits(type, source)];
  const units = new Map(targetUnits);
  keys.forEach(key => units.set(key, sourceUnits.get(key)));
  for (const field of Object.keys(getDeclaration(type).keyedLists ?? {})) {
    const otherOrder = (keys.includes(field) ? targetUnits : sourceUnits).get(field);
    units.set(field, extendOrder(units.get(field) as string[], otherOrder as string[]));
  }
  return joinUnits(type, units);
}

/** Adding or removing an item does not change the order of its list. */
export function listChangedUnits(type: RecordType, before: Data, after: Data): string[] {
  const [beforeUnits, afterUnits] = [splitUnits(type, before), splitUnits(type, after)];
  const getComparedValue = (units: Units, key: string): unknown =>
    isListOrder(type, key)
      ? (units.get(key) as string[]).filter(item => beforeUnits.has(item) && afterUnits.has(item))
      : units.get(key);
  return [...new Set([...beforeUnits.keys(), ...afterUnits.keys()])].filter(
    key => !isJsonEqual(getComparedValue(beforeUnits, key), getComparedValue(afterUnits, key)),
  );
}

/** A unit as values by field. An item is a list of one, or an empty list where it is absent. */
export function getUnitFields(type: RecordType, data: Data, key: string): Data {
  const value = splitUnits(type, data).get(key);
  const listField = findListField(type, key);
  if (listField) {
    return { [listField]: value ? [value] : [] };
  }
  return findGroupFields(type, key) ? (value as Data) : { [key]: value };
}

export function isBlankValue(value: unknown): boolean {
  return typeof value === 'object' && value !== null
    ? Object.values(value).every(isBlankValue)
    : !value && value !== 0;
}

/** The order of a list's items, or a record's own position among others. */
export function isOrderUnit(type: RecordType, key: string): boolean {
  return key === 'order' || isListOrder(type, key);
}

/** A group or a list item that only a newer release declares. */
export function isUndeclaredUnit(type: RecordType, key: string): boolean {
  return key.startsWith(GROUP_PREFIX)
    ? !findGroupFields(type, key)
    : key.includes(ITEM_SEPARATOR) && !findListField(type, key);
}

function isListOrder(type: RecordType, key: string): boolean {
  return Object.hasOwn(getDeclaration(type).keyedLists ?? {}, key);
}

function findListField(type: RecordType, key: string): string | undefined {
  const field = key.slice(0, Math.max(0, key.indexOf(ITEM_SEPARATOR)));
  return isListOrder(type, field) ? field : undefined;
}

function findGroupFields(type: RecordType, key: string): string[] | undefined {
  const { mergeGroups = {} } = getDeclaration(type);
  const name = key.slice(GROUP_PREFIX.length);
  return key.startsWith(GROUP_PREFIX) && Object.hasOwn(mergeGroups, name)
    ? mergeGroups[name]
    : undefined;
}

/** Inserts each key that `order` lacks after its predecessor in `otherOrder`. */
function extendOrder(order: string[], otherOrder: string[]): string[] {
  const result = [...order];
  otherOrder.forEach((key, index) => {
    if (!result.includes(key)) {
      result.splice(result.indexOf(otherOrder[index - 1] ?? '') + 1, 0, key);
    }
  });
  return result;
}
