import { minutes } from '@nestjs/throttler';
import type { Coordinates } from '@stopfolio/core/foundation/coordinates';
import { calendarDateSchema } from '@stopfolio/core/records/fieldSchemas';
import {
  FORECAST_DAY_COUNT,
  type Forecast,
  type WeatherCondition,
} from '@stopfolio/core/weather/forecast';
import * as z from 'zod';
import type { WeatherProvider } from '../lookups/lookup-providers';
import {
  buildProviderUrl,
  parseJsonBody,
  ProviderClient,
  type ProviderOptions,
} from '../lookups/provider-client';

const FREE_API_HOSTNAME = 'api.open-meteo.com';
const ATTRIBUTION = { text: 'Weather data by Open-Meteo.com', url: 'https://open-meteo.com/' };

const WMO_CODES: [WeatherCondition, number[]][] = [
  ['clear', [0, 1]],
  ['partlyCloudy', [2]],
  ['overcast', [3]],
  ['fog', [45, 48]],
  ['drizzle', [51, 53, 55]],
  ['rain', [61, 63, 65, 80, 81, 82]],
  ['freezingRain', [56, 57, 66, 67]],
  ['snow', [71, 73, 75, 77, 85, 86]],
  ['thunderstorm', [95, 96, 97, 99]],
];

const valueSchema = z.number().nullable();
const responseSchema = z.object({
  current: z.object({
    temperature_2m: valueSchema,
    weather_code: valueSchema,
    is_day: valueSchema,
  }),
  daily: z.object({
    time: z.array(calendarDateSchema),
    weather_code: z.array(valueSchema),
    temperature_2m_min: z.array(valueSchema),
    temperature_2m_max: z.array(valueSchema),
  }),
});

export class OpenMeteoClient implements WeatherProvider {
  private readonly client: ProviderClient<Forecast>;

  constructor(private readonly options: ProviderOptions) {
    this.client = new ProviderClient({
      ...options,
      name: 'weather',
      cacheTtlMs: minutes(15),
      parseBody: parseForecast,
    });
  }

  getForecast({ lat, lon }: Coordinates, elevationM?: number): Promise<Forecast> {
    return this.client.getResult(
      buildProviderUrl(resolveBaseUrl(this.options.url), '/v1/forecast', {
        latitude: lat,
        longitude: lon,
        ...(elevationM !== undefined && { elevation: elevationM }),
        current: 'temperature_2m,weather_code,is_day',
        daily: 'weather_code,temperature_2m_min,temperature_2m_max',
        timezone: 'auto',
        forecast_days: FORECAST_DAY_COUNT,
      }),
    );
  }
}

/** The free API answers a request that has a key with a redirect to the customers' host. */
export function resolveBaseUrl(baseUrl: string): string {
  const url = new URL(baseUrl);
  if (url.hostname === FREE_API_HOSTNAME && url.searchParams.has('apikey')) {
    url.hostname = `customer-${FREE_API_HOSTNAME}`;
  }
  return url.href;
}

/** A null temperature removes its entry, so that it is never shown as 0°. */
function parseForecast(body: Buffer): Forecast | undefined {
  const response = parseJsonBody(body, responseSchema);
  if (!response) {
    return undefined;
  }
  const { temperature_2m: tempC, weather_code: currentCode, is_day: dayFlag } = response.current;
  const current =
    tempC === null ? null : { tempC, condition: getCondition(currentCode), isDay: dayFlag !== 0 };
  const daily = response.daily.time.flatMap((date, index) => {
    const minC = response.daily.temperature_2m_min[index];
    const maxC = response.daily.temperature_2m_max[index];
    const condition = getCondition(response.daily.weather_code[index]);
    return minC == null || maxC == null ? [] : [{ date, minC, maxC, condition }];
  });
  return current || daily.length > 0 ? { current, daily, attribution: ATTRIBUTION } : undefined;
}

function getCondition(wmoCode: number | null | undefined): WeatherCondition {
  return WMO_CODES.find(([, codes]) => codes.some(code => code === wmoCode))?.[0] ?? 'unknown';
}
