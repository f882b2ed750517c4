import type { Day } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { nl } from 'date-fns/locale/nl';
import { pt } from 'date-fns/locale/pt';
import { createMonthIndex } from '../../../foundation/time/monthNames';
import { foldText } from './normalizeBookingText';

export const BOOKING_LOCALES = [enUS, de, fr, es, it, pt, nl];

function foldName(name: string): string {
  return foldText(name).replace(/\.|-feira/, '');
}

/** Folded month names and abbreviations, to month numbers from 1. */
export const MONTH_NUMBERS = createMonthIndex(
  foldName,
  BOOKING_LOCALES.map(({ code }) => code.slice(0, 2)),
);
/** Folded weekday names and abbreviations, to day indexes from Sunday. */
export const WEEKDAY_INDEXES = new Map<string, number>([
  ['tues', 2],
  ['thur', 4],
  ['thurs', 4],
]);

for (const { localize, code } of BOOKING_LOCALES) {
  // Two-letter weekdays are customary in German and Dutch only; elsewhere they collide with words.
  const shortestWidth = code === 'de' || code === 'nl' ? 'short' : 'abbreviated';
  for (let index = 0; index < 7; index++) {
    for (const width of ['wide', 'abbreviated', shortestWidth] as const) {
      WEEKDAY_INDEXES.set(foldName(localize.day(index as Day, { width })), index);
    }
  }
}
