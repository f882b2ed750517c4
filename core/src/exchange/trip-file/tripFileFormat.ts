import * as z from 'zod';
import { LIMITS } from '../../foundation/limits';
import { idSchema } from '../../records/fieldSchemas';
import { settingsSchema } from '../../settings/settings';
import { TripFileError } from './TripFileError';
import { optionalStampsSchema } from '../../records/stamps';

// docs/trip-file.md describes the format.

export const TRIP_FILE_VERSION = 1;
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
