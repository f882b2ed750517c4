import { findCoordinates, type Coordinates } from '../foundation/coordinates';
import type { Stop } from '../records/recordTypes';
import { addCalendarDays, isDateWithin } from '../foundation/time/calendarDates';
import { FORECAST_DAY_COUNT, type DailyForecast, type Forecast } from './forecast';

export type ForecastCoverage =
  | { state: 'past' | 'unlocated' }
  | { state: 'beyondRange'; startDate: string }
  | { state: 'covered'; coordinates: Coordinates };

/** `startDate` is the first day on which a forecast reaches the stop's arrival. */
export function getForecastCoverage({ data }: Stop, today: string): ForecastCoverage {
  const coordinates = findCoordinates(data);
  if (!coordinates) {
    return { state: 'unlocated' };
  }
  if (data.depart < today) {
    return { state: 'past' };
  }
  const startDate = addCalendarDays(data.arrive, 1 - FORECAST_DAY_COUNT);
  return today < startDate
    ? { state: 'beyondRange', startDate }
    : { state: 'covered', coordinates };
}

/** The forecast for the remaining days of the stay. */
export function listStayForecasts(
  forecast: Forecast,
  { data }: Stop,
  today: string,
): DailyForecast[] {
  return forecast.daily.filter(
    ({ date }) => date >= today && isDateWithin(date, data.arrive, data.depart),
  );
}
