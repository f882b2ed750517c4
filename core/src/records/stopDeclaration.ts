import * as z from 'zod';
import { declareRecord } from './declareRecord';
import {
  allowNull,
  calendarDateSchema,
  countryCodeSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  timeZoneSchema,
} from './fieldSchemas';

export const stopDeclaration = declareRecord(
  {
    tripId: idSchema,
    order: z.number(),
    name: nameSchema,
    countryCode: allowNull(countryCodeSchema),
    lat: allowNull(latitudeSchema),
    lon: allowNull(longitudeSchema),
    timeZone: allowNull(timeZoneSchema),
    arrive: calendarDateSchema,
    depart: calendarDateSchema,
  },
  {
    audience: 'allRecipients',
    references: { tripId: 'trip' },
    mergeGroups: {
      location: ['name', 'countryCode', 'lat', 'lon', 'timeZone'],
      dates: ['arrive', 'depart'],
    },
    getTitle: stop => stop.name,
    listSearchTexts: stop => [stop.name],
  },
);
