import { latitudeSchema, longitudeSchema } from '@stopfolio/core/records/fieldSchemas';
import { forecastSchema } from '@stopfolio/core/weather/forecast';
import { createZodDto } from 'nestjs-zod';
import * as z from 'zod';
import { numberParameterSchema } from '../../lookups/number-parameter.schema';

export class WeatherQueryDto extends createZodDto(
  z.object({
    lat: numberParameterSchema.pipe(latitudeSchema),
    lon: numberParameterSchema.pipe(longitudeSchema),
  }),
) {}

export class ForecastDto extends createZodDto(forecastSchema) {}
