import * as z from 'zod';
import { declareRecord } from './declareRecord';
import { idSchema } from './fieldSchemas';
import { optionalStampsSchema } from './stamps';

/** A version that lost to a concurrent one. Release 1.0.0 wrote no `versionId` or `stamps`. */
export const conflictDeclaration = declareRecord(
  {
    type: z.string(),
    id: idSchema,
    updatedAt: z.string(),
    versionId: idSchema.optional(),
    data: z.record(z.string(), z.unknown()),
    stamps: optionalStampsSchema,
  },
  { audience: 'ownerOnly', references: {}, getTitle: () => '' },
);
