import type { WeatherProvider } from '@stopfolio/backend/src/lookups/lookup-providers';
import type { Coordinates } from '@stopfolio/core/foundation/coordinates';
import { addCalendarDays } from '@stopfolio/core/foundation/time/calendarDates';
import {
  FORECAST_DAY_COUNT,
  type DailyForecast,
  type Forecast,
  type WeatherCondition,
} from '@stopfolio/core/weather/forecast';
import { hashToFraction } from './hashToFraction';

const CONDITIONS: WeatherCondition[] = [
  'clear',
  'clear',
  'partlyCloudy',
  'partlyCloudy',
  'overcast',
  'drizzle',
  'rain',
  'thunderstorm',
];
const SOLAR_TIME_MS_PER_DEGREE = 240_000;

/** Sample weather from today on: warmer towards the equator, and the same for the same request. */
export class FakeWeatherProvider implements WeatherProvider {
  async getForecast(coordinates: Coordinates): Promise<Forecast> {
    const localDate = new Date(Date.now() + coordinates.lon * SOLAR_TIME_MS_PER_DEGREE)
      .toISOString()
      .slice(0, 10);
    const { maxC, condition } = createDailyForecast(coordinates, localDate);
    return {
      current: { tempC: maxC - 2, condition, isDay: true },
      daily: Array.from({ length: FORECAST_DAY_COUNT }, (_, dayIndex) =>
        createDailyForecast(coordinates, addCalendarDays(localDate, dayIndex)),
      ),
      attribution: { text: 'Sample weather', url: null },
    };
  }
}

function createDailyForecast({ lat, lon }: Coordinates, date: string): DailyForecast {
  const fraction = hashToFraction(lat, lon, date);
  const maxC = Math.round(35 - Math.abs(lat) * 0.35 - fraction * 6);
  return {
    date,
    minC: maxC - 8,
    maxC,
    condition: CONDITIONS[Math.floor(fraction * CONDITIONS.length)] ?? 'clear',
  };
}
