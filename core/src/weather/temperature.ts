import type { Settings } from '../settings/settings';

export type TemperatureUnit = NonNullable<Settings['temperatureUnit']>;

const FAHRENHEIT_COUNTRY_CODES = ['US', 'BS', 'BZ', 'KY', 'PR', 'PW'];

export function getDefaultTemperatureUnit(countryCode: string | null): TemperatureUnit {
  return FAHRENHEIT_COUNTRY_CODES.includes(countryCode ?? '') ? 'fahrenheit' : 'celsius';
}

/** Whole degrees in `unit`; never −0. */
export function convertTemperature(tempC: number, unit: TemperatureUnit): number {
  return Math.round(unit === 'celsius' ? tempC : tempC * 1.8 + 32) || 0;
}
