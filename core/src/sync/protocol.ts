import * as z from 'zod';
import { LIMITS } from '../foundation/limits';
import { idSchema } from '../records/fieldSchemas';
import { BASE64_CIPHERTEXT_PREFIX } from './ciphertext';

export const MEDIA_QUERY_ID_COUNT = 1000;

export type RejectionReason = 'invalid_record' | 'record_too_large' | 'account_full';

/** Integer milliseconds, issued by the server and strictly increasing within an account. */
export const timestampSchema = z.int().nonnegative();

/** Names the account key in every sync and media request. */
export const KEY_ID_HEADER = 'Stopfolio-Key-Id';

/** How long a pull may wait for a change. It is below the stall timeout, and that of proxies. */
export const MAX_PULL_WAIT_MS = 25_000;

export function isCiphertext(data: unknown): data is string {
  return typeof data === 'string' && data.startsWith(BASE64_CIPHERTEXT_PREFIX);
}

const recordKeySchema = z.object({ type: z.string().regex(/^[A-Za-z][\w-]{0,63}$/), id: idSchema });

export const pushedRecordSchema = recordKeySchema.extend({
  updatedAt: z.iso.datetime({ offset: true }).max(40),
  versionId: idSchema,
  ancestors: z.array(idSchema),
  revision: z.int().nonnegative(),
  deleted: z.boolean(),
  mediaIds: z.array(idSchema).optional().describe('The files that the record refers to'),
  data: z
    .unknown()
    .describe('Base64 ciphertext. For a conflict: {type, id, updatedAt, versionId, data}'),
});

/** Without `versionId` if release 1.0.0 wrote the conflict. */
export const loserHeaderSchema = pushedRecordSchema
  .pick({ type: true, id: true, updatedAt: true, data: true })
  .extend({ versionId: idSchema.optional() })
  .strict();

/** A record from before encryption has an object as `data`, and may have `stamps` beside it. */
const serverRecordSchema = pushedRecordSchema.extend({
  stamps: z.unknown().optional(),
  changedAt: timestampSchema,
});

export const pushRequestSchema = z.object({
  // Records are validated one by one, so that an invalid one does not block the others.
  records: z.array(z.unknown()).max(LIMITS.syncRequestRecordCount),
  checkpoint: timestampSchema.default(0),
  omitEcho: z.boolean().default(false).describe('List records stored as sent in confirmed'),
});

const requestIndexSchema = z.int().describe('Position in the records of the request');

export const pushResponseSchema = z.object({
  records: z.array(serverRecordSchema),
  confirmed: z.array(z.object({ index: requestIndexSchema, changedAt: timestampSchema })),
  purged: z.array(recordKeySchema),
  rejected: z.array(
    z.object({
      index: requestIndexSchema,
      type: z.string().optional(),
      id: z.string().optional(),
      reason: z.string(),
      message: z.string(),
    }),
  ),
  checkpoint: timestampSchema,
  previousCheckpoint: timestampSchema.describe('The response covers every change after this one'),
});

export const pullResponseSchema = z.object({
  records: z.array(serverRecordSchema),
  cursor: timestampSchema,
  hasMore: z.boolean(),
  purgedThrough: timestampSchema,
  checkpoint: timestampSchema,
});

export const mediaIdListSchema = z.object({ ids: z.array(idSchema).max(MEDIA_QUERY_ID_COUNT) });
export const plaintextReportSchema = z.object({
  recordCount: z.int(),
  mediaIds: z.array(idSchema),
});

export const storedMediaSchema = z.object({ byteCount: z.int() });

export type PlaintextReport = z.output<typeof plaintextReportSchema>;
export type PushedRecord = z.output<typeof pushedRecordSchema>;
export type ServerRecord = z.output<typeof serverRecordSchema>;
export type PushRequest = z.output<typeof pushRequestSchema>;
export type PushResponse = z.output<typeof pushResponseSchema>;
export type PullResponse = z.output<typeof pullResponseSchema>;

export function formatRecordKey({ type, id }: { type: string; id: string }): string {
  return `${type}/${id.toLowerCase()}`;
}
