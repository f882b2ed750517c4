import { v5 as deriveUuid } from 'uuid';
import * as z from 'zod';
import { declareRecord } from './declareRecord';
import { allowNull, calendarDateSchema, longTextSchema, shortTextSchema } from './fieldSchemas';

/** The same on every device, so that sync merges the single record instead of duplicating it. */
export const EMERGENCY_INFO_ID = '00000000-0000-4000-8000-000000000112';

export const emergencyInfoDeclaration = declareRecord(
  {
    fullName: shortTextSchema,
    birthDate: allowNull(calendarDateSchema),
    contacts: z
      .array(z.looseObject({ label: shortTextSchema, phone: shortTextSchema }))
      .default([]),
    bloodType: shortTextSchema,
    allergies: longTextSchema,
    medications: longTextSchema,
    insurer: shortTextSchema,
    policyNumber: shortTextSchema,
    insurerPhone: shortTextSchema,
  },
  {
    audience: 'ownerOnly',
    references: {},
    isSingleton: true,
    keyedLists: {
      // A hash, because the key of a removed contact stays in the stamps.
      contacts: ({ label, phone }) => deriveUuid(JSON.stringify([label, phone]), EMERGENCY_INFO_ID),
    },
    getTitle: () => '',
  },
);
