import regionTables from './regions.generated.json';

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
  currency: string;
}

export interface Currency {
  /** ISO 4217. */
  code: string;
  name: string;
  minorDigitCount: number;
}

export interface TimeZone {
  /** IANA name. */
  id: string;
  name: string;
  countryCode: string;
  cities: string[];
}

export const COUNTRIES: Country[] = regionTables.countries;
export const CURRENCIES: Currency[] = regionTables.currencies;
export const TIME_ZONES: TimeZone[] = regionTables.timeZones;

export function findCountry(code: string | null | undefined): Country | undefined {
  return COUNTRIES.find(country => country.code === code);
}

export function findCurrency(code: string | null | undefined): Currency | undefined {
  return CURRENCIES.find(currency => currency.code === code);
}

/** The country's time zone, or null when it has several. */
export function findUniqueTimeZone(countryCode: string | null): string | null {
  const [firstZone, secondZone] = TIME_ZONES.filter(zone => zone.countryCode === countryCode);
  return firstZone && !secondZone ? firstZone.id : null;
}

/** `America/Los_Angeles` gives `Los Angeles`. */
export function getTimeZoneCity(timeZoneId: string): string {
  return timeZoneId.slice(timeZoneId.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
