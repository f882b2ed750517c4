import * as z from 'zod';
import { declareRecord } from './declareRecord';
import { idSchema } from './fieldSchemas';

/** The version that lost a sync conflict. The server writes it; `data` is the loser's record. */
export const conflictDeclaration = declareRecord(
  {
    type: z.string(),
    id: idSchema,
    updatedAt: z.string(),
    data: z.record(z.string(), z.unknown()),
  },
  { audience: 'ownerOnly', references: {}, getTitle: () => '' },
);
