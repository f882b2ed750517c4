// Writes the country, currency and time zone tables. Hermes has no Intl.DisplayNames.
import { rawTimeZones } from '@vvo/tzdb';
import countryToCurrency from 'country-to-currency';
import { data as isoCurrencies } from 'currency-codes';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

const regionNames = new Intl.DisplayNames('en', { type: 'region' });
const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });

const countries = Object.entries<string>(countryToCurrency)
  .filter(([code]) => code === 'XK' || rawTimeZones.some(zone => zone.countryCode === code))
  .map(([code, currency]) => ({ code, name: regionNames.of(code) ?? code, currency }))
  .sort((left, right) => left.name.localeCompare(right.name, 'en'));

const currencies = [...new Set(countries.map(country => country.currency))].sort().map(code => ({
  code,
  name: currencyNames.of(code),
  minorDigitCount: isoCurrencies.find(currency => currency.code === code)?.digits ?? 2,
}));

const timeZones = rawTimeZones.map(zone => ({
  id: zone.name,
  name: zone.alternativeName,
  countryCode: zone.countryCode,
  cities: zone.mainCities.filter(Boolean),
}));

writeFileSync(
  join(__dirname, '../../core/src/foundation/regions/regions.generated.json'),
  `${JSON.stringify({ countries, currencies, timeZones })}\n`,
);
