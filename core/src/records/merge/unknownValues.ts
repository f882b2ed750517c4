import { isJsonEqual } from '../../foundation/isJsonEqual';
import { parseRecordData } from '../recordData';
import type { RecordType } from '../recordTypes';
import { joinUnits, splitUnits } from './units';

// A schema reads a newer release's value as the fallback of its `catch`. Screens see only the
// fallback; these functions keep the original in whatever is stored.

type Data = Record<string, unknown>;

/** `data` with defaults filled in and without fallbacks. Undefined when it cannot be read. */
export function fillDefaults(type: string, data: Data): Data | undefined {
  const readData = parseRecordData(type, data);
  return readData && (overlayStoredValue(readData, data) as Data);
}

/** Puts a value of `storedData` back wherever `editedData` still holds what it was read as. */
export function keepUnknownValues(type: RecordType, storedData: Data, editedData: Data): Data {
  const readData = parseRecordData(type, storedData);
  if (!readData || isJsonEqual(readData, storedData)) {
    return editedData;
  }
  const [storedUnits, readUnits] = [splitUnits(type, storedData), splitUnits(type, readData)];
  const units = splitUnits(type, editedData);
  units.forEach((value, key) =>
    units.set(key, revertFallbacks(value, readUnits.get(key), storedUnits.get(key))),
  );
  return joinUnits(type, units);
}

function overlayStoredValue(read: unknown, stored: unknown): unknown {
  if (Array.isArray(read) && Array.isArray(stored)) {
    return stored.map((item, index) => overlayStoredValue(read[index], item));
  }
  if (isObject(read) && isObject(stored)) {
    return mapValues(read, key => overlayStoredValue(read[key], stored[key]));
  }
  return stored === undefined ? read : stored;
}

function revertFallbacks(edited: unknown, read: unknown, stored: unknown): unknown {
  if (isObject(edited) && isObject(read) && isObject(stored)) {
    return mapValues(edited, key => revertFallbacks(edited[key], read[key], stored[key]));
  }
  return isJsonEqual(edited, read) ? stored : edited;
}

function isObject(value: unknown): value is Data {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function mapValues(object: Data, getValue: (key: string) => unknown): Data {
  return Object.fromEntries(Object.keys(object).map(key => [key, getValue(key)]));
}
