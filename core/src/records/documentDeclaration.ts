import * as z from 'zod';
import { attachmentListSchema, getAttachmentKey, listAttachmentMediaIds } from './attachment';
import { declareRecord } from './declareRecord';
import {
  allowNull,
  calendarDateSchema,
  countryCodeSchema,
  idSchema,
  longTextSchema,
  nameSchema,
  shortTextSchema,
} from './fieldSchemas';

export const DOCUMENT_KINDS = [
  'passport',
  'boarding',
  'receipt',
  'visa',
  'insurance',
  'other',
] as const;

export const DEFAULT_REMINDER_DAY_COUNT = 90;

export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const documentDeclaration = declareRecord(
  {
    /** Null for a document that belongs to all trips. */
    tripId: allowNull(idSchema),
    kind: z.enum(DOCUMENT_KINDS).catch('other'),
    title: nameSchema,
    pages: attachmentListSchema,
    holder: shortTextSchema,
    number: shortTextSchema,
    nationality: allowNull(countryCodeSchema),
    birthDate: allowNull(calendarDateSchema),
    expiresOn: allowNull(calendarDateSchema),
    replaced: z.boolean().default(false),
    reminderDaysBefore: z.int().min(0).max(3660).default(DEFAULT_REMINDER_DAY_COUNT),
    recognizedText: longTextSchema,
  },
  {
    audience: 'selectedRecipients',
    references: { tripId: 'trip' },
    keyedLists: { pages: getAttachmentKey },
    getTitle: document => document.title,
    listSearchTexts: document => [
      document.title,
      document.holder,
      document.number,
      document.recognizedText,
    ],
    listMediaIds: document => listAttachmentMediaIds(document.pages),
  },
);
