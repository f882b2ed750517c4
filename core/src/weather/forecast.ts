import * as z from 'zod';
import { roundCoordinates, type Coordinates } from '../foundation/coordinates';
import { calendarDateSchema, nameSchema } from '../records/fieldSchemas';

/** The length of a forecast, today included. */
export const FORECAST_DAY_COUNT = 16;

/** Rounds to about 1 km, which names a town but no address, and tells a valley from its peaks. */
export function getForecastPosition(coordinates: Coordinates): Coordinates {
  return roundCoordinates(coordinates, 2);
}

const conditionSchema = z.enum([
  'clear',
  'partlyCloudy',
  'overcast',
  'fog',
  'drizzle',
  'rain',
  'freezingRain',
  'snow',
  'thunderstorm',
  'unknown',
]);

/** The body of `GET /weather`. Dates are local to the forecast's location. */
export const forecastSchema = z.object({
  current: z
    .object({ tempC: z.number(), condition: conditionSchema, isDay: z.boolean() })
    .nullable(),
  daily: z.array(
    z.object({
      date: calendarDateSchema,
      minC: z.number(),
      maxC: z.number(),
      condition: conditionSchema,
    }),
  ),
  attribution: z.object({
    text: nameSchema,
    url: z
      .string()
      .regex(/^https:/)
      .nullable(),
  }),
});

export type Forecast = z.output<typeof forecastSchema>;
export type DailyForecast = Forecast['daily'][number];
export type WeatherCondition = z.output<typeof conditionSchema>;
