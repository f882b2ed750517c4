import * as z from 'zod';
import { declareRecord } from './declareRecord';
import { idSchema, nameSchema, shortTextSchema } from './fieldSchemas';

export const packingItemDeclaration = declareRecord(
  {
    tripId: idSchema,
    category: shortTextSchema,
    name: nameSchema,
    packed: z.boolean().default(false),
    order: z.number().default(0),
  },
  {
    audience: 'packingRecipients',
    references: { tripId: 'trip' },
    getTitle: item => item.name,
    listSearchTexts: item => [item.name],
  },
);
