import { isJsonEqual } from '../foundation/isJsonEqual';
import { getDeclaration, isRecordType, type AnyRecord, type RecordEnvelope } from './recordTypes';

/** Returns undefined when this release does not know `type` or `data` does not fit its schema. */
export function parseRecordData(type: string, data: unknown): Record<string, unknown> | undefined {
  return isRecordType(type) ? getDeclaration(type).parseData(data) : undefined;
}

/** Stored and synced JSON has no defaults: they are most of a card, and ciphertext does not compress. */
export function omitDefaults(type: string, data: Record<string, unknown>): Record<string, unknown> {
  const defaults = isRecordType(type) ? getDeclaration(type).defaults : {};
  return Object.fromEntries(
    Object.entries(data).filter(([name, value]) => !isJsonEqual(value, defaults[name])),
  );
}

export function restoreDefaults(type: string, data: unknown): Record<string, unknown> {
  return { ...(isRecordType(type) ? getDeclaration(type).defaults : {}), ...(data as object) };
}

/** The trip that a record belongs to; for a trip, its own id. */
export function getOwningTripId({
  type,
  id,
  data,
}: Pick<RecordEnvelope, 'type' | 'id' | 'data'>): string | null {
  if (type === 'trip') {
    return id;
  }
  return typeof data.tripId === 'string' ? data.tripId : null;
}

export function listMediaIds(
  type: string,
  validData: Record<string, unknown> | undefined,
): string[] {
  if (!validData || !isRecordType(type)) {
    return [];
  }
  if (type === 'conflict') {
    const loserType = String(validData.type);
    return listMediaIds(loserType, parseRecordData(loserType, validData.data));
  }
  return getDeclaration(type).listMediaIds?.(validData) ?? [];
}

/** `version` with its data as readers see it. The caller knows that the data is valid. */
export function parseRecord<Result = AnyRecord>(
  version: Pick<RecordEnvelope, 'type' | 'versionId'> & { data: unknown },
): Result {
  return { ...version, data: parseRecordData(version.type, version.data) } as Result;
}
