import * as z from 'zod';
import { LIMITS } from '../foundation/limits';
import { idSchema } from '../records/fieldSchemas';

export const MEDIA_QUERY_ID_COUNT = 1000;

export type RejectionReason = 'invalid_record' | 'record_too_large' | 'account_full';

/** Integer milliseconds, issued by the server and strictly increasing within an account. */
export const timestampSchema = z.int().nonnegative();

// Unlike z.record, this does not copy the object, so every key survives.
const opaqueObjectSchema = z
  .unknown()
  .refine(value => typeof value === 'object' && value !== null && !Array.isArray(value), {
    error: 'must be a JSON object',
  })
  .meta({ type: 'object' }) as z.ZodType<Record<string, unknown>>;

const recordKeySchema = z.object({ type: z.string().regex(/^[A-Za-z][\w-]{0,63}$/), id: idSchema });

export const pushedRecordSchema = recordKeySchema.extend({
  updatedAt: z.iso.datetime({ offset: true }).max(40),
  versionId: idSchema,
  ancestors: z.array(idSchema),
  revision: z.int().nonnegative(),
  deleted: z.boolean(),
  data: opaqueObjectSchema,
  stamps: opaqueObjectSchema.optional(),
});

const serverRecordSchema = pushedRecordSchema.extend({ changedAt: timestampSchema });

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
export const storedMediaSchema = z.object({ byteCount: z.int() });

export type PushedRecord = z.output<typeof pushedRecordSchema>;
export type ServerRecord = z.output<typeof serverRecordSchema>;
export type PushRequest = z.output<typeof pushRequestSchema>;
export type PushResponse = z.output<typeof pushResponseSchema>;
export type PullResponse = z.output<typeof pullResponseSchema>;

export function formatRecordKey({ type, id }: { type: string; id: string }): string {
  return `${type}/${id.toLowerCase()}`;
}
