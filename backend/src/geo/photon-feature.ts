import { latitudeSchema, longitudeSchema } from '@stopfolio/core/records/fieldSchemas';
import * as z from 'zod';

const textSchema = z.string().trim().max(300).catch('');

export const photonFeatureSchema = z
  .object({
    geometry: z.object({ coordinates: z.tuple([longitudeSchema, latitudeSchema]) }),
    properties: z.object({
      name: textSchema,
      housenumber: textSchema,
      street: textSchema,
      postcode: textSchema,
      district: textSchema,
      city: textSchema,
      state: textSchema,
      country: textSchema,
      countrycode: z
        .string()
        .toUpperCase()
        .regex(/^[A-Z]{2}$/)
        .nullable()
        .catch(null),
      osm_key: textSchema,
      osm_value: textSchema,
    }),
  })
  .transform(
    ({
      geometry: {
        coordinates: [lon, lat],
      },
      properties,
    }) => ({ ...properties, lat, lon }),
  );

export type PhotonFeature = z.output<typeof photonFeatureSchema>;

const AREA_KEYS = ['place', 'boundary', 'landuse', 'waterway'];
const STREET_LEVEL_PLACE_VALUES = [
  'house',
  'houses',
  'square',
  'farm',
  'isolated_dwelling',
  'city_block',
];

/** False for cities, districts, postcodes and other features whose position is only a centre. */
export function isStreetLevel(feature: PhotonFeature): boolean {
  return (
    feature.housenumber !== '' ||
    !AREA_KEYS.includes(feature.osm_key) ||
    STREET_LEVEL_PLACE_VALUES.includes(feature.osm_value)
  );
}
