import { declareRecord } from './declareRecord';
import {
  allowNull,
  calendarDateSchema,
  currencyCodeSchema,
  decimalSchema,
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
    spendingTarget: allowNull(decimalSchema),
    /** The home currency when `spendingTarget` was set. */
    targetCurrency: allowNull(currencyCodeSchema),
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
    mergeGroups: { dates: ['startDate', 'endDate'], target: ['spendingTarget', 'targetCurrency'] },
    keyedLists: { dismissedChecks: key => key },
    getTitle: trip => trip.name,
    listSearchTexts: trip => [trip.name],
    listMediaIds: trip => (trip.coverPhotoId ? [trip.coverPhotoId] : []),
  },
);
