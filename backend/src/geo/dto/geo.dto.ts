import { placeSchema } from '@stopfolio/core/maps/place';
import { latitudeSchema, longitudeSchema, nameSchema } from '@stopfolio/core/records/fieldSchemas';
import { createZodDto } from 'nestjs-zod';
import * as z from 'zod';
import { numberParameterSchema } from '../../lookups/number-parameter.schema';

export class PlaceQueryDto extends createZodDto(
  z
    .object({
      q: nameSchema,
      kind: z.enum(['address']).optional().describe('Return street-level matches only'),
      lat: numberParameterSchema
        .pipe(latitudeSchema)
        .optional()
        .describe('With lon and kind: prefer nearby matches'),
      lon: numberParameterSchema.pipe(longitudeSchema).optional(),
    })
    .refine(
      ({ lat, lon }) => (lat === undefined) === (lon === undefined),
      'lat and lon must be given together',
    ),
) {}

export class PlaceDto extends createZodDto(placeSchema) {}
