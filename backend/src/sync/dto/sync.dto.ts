import { LIMITS } from '@stopfolio/core/foundation/limits';
import {
  MAX_PULL_WAIT_MS,
  pullResponseSchema,
  pushedRecordSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@stopfolio/core/sync/protocol';
import { createZodDto } from 'nestjs-zod';
import * as z from 'zod';

const timestampParameterSchema = z.coerce.number().int().nonnegative().default(0);

export class PullQueryDto extends createZodDto(
  z.object({
    since: timestampParameterSchema,
    checkpoint: timestampParameterSchema,
    waitMs: z.coerce
      .number()
      .int()
      .min(0)
      .max(MAX_PULL_WAIT_MS)
      .default(0)
      .describe('With no change to return, how long to wait for one'),
  }),
) {}
export class PullResponseDto extends createZodDto(pullResponseSchema) {}
export class PushRequestDto extends createZodDto(pushRequestSchema) {}
/** For the OpenAPI document: a request in which no record is rejected. */
export class ValidPushRequestDto extends createZodDto(
  pushRequestSchema.extend({
    records: z.array(pushedRecordSchema).max(LIMITS.syncRequestRecordCount),
  }),
) {}
export class PushResponseDto extends createZodDto(pushResponseSchema) {}
