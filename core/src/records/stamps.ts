import * as z from 'zod';

// docs/sync.md describes units and stamps.

const MAX_HISTORY_LENGTH = 50;
const TIME_RADIX = 36;

/** An edit's time and the start of its `versionId`. Stamps compare as text. */
const stampSchema = z.string().regex(/^[01][0-9a-z]{9}-[0-9a-f]{8}$/);

const stampsSchema = z.looseObject({
  /** The stamp of every unit that `units` omits. */
  base: stampSchema,
  /** By unit key: the edit that set the value, then the edits that it knowingly replaced. */
  units: z.record(z.string(), z.array(stampSchema).min(1)),
  /** Marks the tombstones that the deletion of a trip took along. */
  deletedWithTrip: z.boolean().optional(),
  /** On a tombstone that a trip file caused: the time of the sender's deletion. */
  deletedAtMs: z.number().optional(),
});

/** A version with invalid stamps is treated as one without any. */
export const optionalStampsSchema = stampsSchema.optional().catch(undefined).optional();

export type Stamps = z.output<typeof stampsSchema>;

export function formatStamp(timeMs: number, versionId: string): string {
  const time = Math.max(0, timeMs).toString(TIME_RADIX).padStart(10, '0');
  return `${time}-${versionId.slice(0, 8).toLowerCase()}`;
}

/** The stamp of a value that nobody entered. */
export const ZERO_STAMP = formatStamp(0, '00000000');

/** A version that was never edited, or that release 1.0.0 wrote, has one stamp for all units. */
export function getStamps(version: {
  updatedAt: string;
  versionId: string;
  stamps?: Stamps;
}): Stamps {
  const { stamps, updatedAt, versionId } = version;
  return {
    base: stamps?.base ?? formatStamp(Date.parse(updatedAt), versionId),
    units: stamps?.units ?? {},
  };
}

/** Newest first. */
export function getHistory({ base, units }: Stamps, unitKey: string): string[] {
  return (Object.hasOwn(units, unitKey) && units[unitKey]) || [base];
}

export function getStamp(stamps: Stamps, unitKey: string): string {
  return getHistory(stamps, unitKey)[0] ?? stamps.base;
}

/** Replaces the histories of `unitKeys`. A long one keeps its newest stamps and its oldest. */
export function setHistories(
  { base, units }: Stamps,
  unitKeys: string[],
  listStamps: (unitKey: string) => string[],
): Stamps {
  const entries = unitKeys.map(unitKey => {
    const history = [...new Set(listStamps(unitKey))].sort().reverse();
    history.splice(MAX_HISTORY_LENGTH - 1, history.length - MAX_HISTORY_LENGTH);
    return [unitKey, history];
  });
  return { base, units: { ...units, ...Object.fromEntries(entries) } };
}

export function getNewestStampTimeMs({ base, units }: Stamps): number {
  const newestStamp = Object.values(units).reduce(
    (newest, [stamp = base]) => (stamp > newest ? stamp : newest),
    base,
  );
  return parseInt(newestStamp, TIME_RADIX);
}

export function getDeletionTimeMs(tombstone: { updatedAt: string; stamps?: Stamps }): number {
  return tombstone.stamps?.deletedAtMs ?? Date.parse(tombstone.updatedAt);
}
