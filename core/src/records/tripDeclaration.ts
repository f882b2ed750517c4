import { declareRecord } from './declareRecord';
import {
  allowNull,
  calendarDateSchema,
  currencyCodeSchema,
  idSchema,
  nameSchema,
} from './fieldSchemas';
import * as z from 'zod';

export const tripDeclaration = declareRecord(
  {
    name: nameSchema,
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
    homeCurrency: currencyCodeSchema,
    /** Media id of the cover image. */
    coverPhotoId: allowNull(idSchema),
    createdAt: allowNull(z.iso.datetime()),
    /** When it was imported beside the trip that it copies. */
    copiedAt: allowNull(z.iso.datetime()),
    /** The keys of the Timeline's checks that the user has dismissed. */
    dismissedChecks: z.array(z.string()).default([]),
  },
  {
    audience: 'allRecipients',
    references: {},
    mergeGroups: { dates: ['startDate', 'endDate'] },
    keyedLists: { dismissedChecks: key => key },
    getTitle: trip => trip.name,
    listSearchTexts: trip => [trip.name],
    listMediaIds: trip => (trip.coverPhotoId ? [trip.coverPhotoId] : []),
  },
);
