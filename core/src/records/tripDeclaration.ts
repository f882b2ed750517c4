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
  },
  {
    audience: 'allRecipients',
    references: {},
    mergeGroups: { dates: ['startDate', 'endDate'] },
    getTitle: trip => trip.name,
    listSearchTexts: trip => [trip.name],
    listMediaIds: trip => (trip.coverPhotoId ? [trip.coverPhotoId] : []),
  },
);
