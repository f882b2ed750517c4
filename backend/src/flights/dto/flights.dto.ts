import { FLIGHT_NUMBER_PATTERN, flightStatusSchema } from '@stopfolio/core/flights/flightStatus';
import { calendarDateSchema } from '@stopfolio/core/records/fieldSchemas';
import { createZodDto } from 'nestjs-zod';
import * as z from 'zod';

export class FlightQueryDto extends createZodDto(
  z.object({ number: z.string().regex(FLIGHT_NUMBER_PATTERN), date: calendarDateSchema }),
) {}

export class FlightStatusDto extends createZodDto(flightStatusSchema) {}
