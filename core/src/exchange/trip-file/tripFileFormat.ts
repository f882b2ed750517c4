import * as z from 'zod';
import { LIMITS } from '../../foundation/limits';
import { attachmentSchema } from '../../records/attachment';
import { deriveVersionId } from '../../records/derivedVersions';
import { idSchema } from '../../records/fieldSchemas';
import { settingsSchema } from '../../settings/settings';
import { TripFileError } from './TripFileError';
import { optionalStampsSchema } from '../../records/stamps';

// docs/trip-file.md describes the format.

export const TRIP_FILE_VERSION = 2;
export const TRIP_FILE_EXTENSION = 'stopfolio';
export const TRIP_FILE_MIME_TYPE = 'application/vnd.stopfolio+zip';
export const MANIFEST_ENTRY_NAME = 'manifest.json';

/** The fields that every version of the manifest has. */
export const versionSchema = z.object({
  format: z.literal('stopfolio'),
  version: z.int().positive(),
});

/** A file can set neither the server's address nor a consent. */
export const portableSettingsSchema = settingsSchema.pick({
  theme: true,
  homeCurrency: true,
  temperatureUnit: true,
  cardGrouping: true,
  staysOffline: true,
  disabledPurposes: true,
});

export const manifestSchema = versionSchema.extend({
  scope: z.enum(['trip', 'backup']),
  exportedAt: z.iso.datetime(),
  recordCount: z.int().nonnegative(),
  settings: portableSettingsSchema.optional().catch(undefined),
  /** The time of each deletion in a shared trip, by `getDeletionKey`. */
  deletions: z.record(z.string(), z.iso.datetime()).optional(),
  /** A backup's receipts that await review. */
  scans: z.array(z.object({ tripId: idSchema, image: attachmentSchema })).optional(),
  /** A backup's files that have no destination yet. */
  waitingFiles: z.array(attachmentSchema).optional(),
});

export const fileRecordSchema = z.object({
  type: z.string().regex(/^[A-Za-z]\w{0,39}$/),
  id: idSchema,
  updatedAt: z.iso.datetime(),
  versionId: idSchema,
  ancestors: z.array(idSchema).default([]),
  revision: z.int().nonnegative().default(0),
  deleted: z.boolean().default(false),
  data: z.record(z.string(), z.unknown()),
  stamps: optionalStampsSchema,
});

export type Manifest = z.output<typeof manifestSchema>;
export type TripFileScope = Manifest['scope'];
export type PortableSettings = z.output<typeof portableSettingsSchema>;
export type FileRecord = z.output<typeof fileRecordSchema>;

export interface TripFileContent extends Pick<
  Manifest,
  'scope' | 'settings' | 'deletions' | 'scans' | 'waitingFiles'
> {
  records: FileRecord[];
}

/** A hash, so that only those who have the record learn anything from its deletion. */
export function getDeletionKey(recordId: string): string {
  return deriveVersionId([recordId]);
}

const SCOPE_LIMITS = {
  trip: { byteCount: LIMITS.tripFileByteCount, recordCount: LIMITS.tripFileRecordCount },
  backup: { byteCount: LIMITS.backupByteCount, recordCount: LIMITS.backupRecordCount },
};

export function assertUnpackedSize(scope: TripFileScope, byteCount: number): void {
  const limit = SCOPE_LIMITS[scope].byteCount;
  if (byteCount > limit) {
    throw new TripFileError(
      'tripFileTooLarge',
      `unpacked byteCount (${byteCount}) exceeds the limit (${limit})`,
      { limit: limit / 1024 ** 3 },
    );
  }
}

export function assertRecordCount(scope: TripFileScope, recordCount: number): void {
  const limit = SCOPE_LIMITS[scope].recordCount;
  if (recordCount > limit) {
    throw new TripFileError(
      'tooManyRecords',
      `recordCount (${recordCount}) exceeds the limit (${limit})`,
      { limit },
    );
  }
}

/** Records compress by less than this, because each has random ids. */
const MAX_PER_PACKED_BYTE = { byteCount: 60, valueCount: 4 };

/**
 * Bounds the memory that the parsed records take. A backup must hold whatever a device can, so its
 * limits grow with `packedByteCount`.
 */
export function assertTextSize(
  { byteCount, valueCount = 0 }: { byteCount: number; valueCount?: number },
  packedByteCount = 0,
): void {
  const limit = Math.max(
    LIMITS.tripFileTextByteCount,
    packedByteCount * MAX_PER_PACKED_BYTE.byteCount,
  );
  const valueLimit = Math.max(
    LIMITS.tripFileValueCount,
    packedByteCount * MAX_PER_PACKED_BYTE.valueCount,
  );
  if (byteCount > limit || valueCount > valueLimit) {
    throw new TripFileError(
      'tooMuchText',
      `byteCount (${byteCount}) or valueCount (${valueCount}) exceeds its limit (${limit}, ${valueLimit})`,
      { limit: Math.round(limit / 1024 ** 2) },
    );
  }
}
