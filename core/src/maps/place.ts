import * as z from 'zod';
import {
  allowNull,
  countryCodeSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  shortTextSchema,
  timeZoneSchema,
} from '../records/fieldSchemas';

export const MIN_PLACE_QUERY_LENGTH = 2;
export const MAX_PLACE_COUNT = 8;

/** One element of the body of `GET /geo/search`. */
export const placeSchema = z.object({
  name: nameSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  timeZone: timeZoneSchema,
  countryCode: allowNull(countryCodeSchema),
  /** The state, province or city that tells equal names apart; may be empty. */
  region: shortTextSchema,
  /** `address` is a building, street or point of interest; `area` is any other large feature. */
  kind: z.enum(['city', 'island', 'airport', 'area', 'address']),
});

export const placeListSchema = z.array(placeSchema);

export type Place = z.output<typeof placeSchema>;
