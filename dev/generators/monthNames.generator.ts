import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_PATH = join(__dirname, '../../core/src/foundation/time/monthNames.generated.json');
/** Where two languages give one name to different months, the earlier language wins. */
const LANGUAGES =
  'en es fr de it pt nl sv da nb id ms tr ro hu el ru uk pl cs sk et fi ar he hi th'.split(' ');

/** Common abbreviations that CLDR lacks. */
const EXTRA_NAMES: Record<string, Record<string, number>> = { en: { sept: 9 }, de: { mrz: 3 } };

function collectMonthNames(language: string): Record<string, number> {
  const monthsByName = { ...EXTRA_NAMES[language] };
  for (const month of ['long', 'short'] as const) {
    const format = new Intl.DateTimeFormat(language, {
      day: 'numeric',
      month,
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    for (let monthIndex = 0; monthIndex < 12; monthIndex++) {
      const parts = format.formatToParts(Date.UTC(2027, monthIndex, 15));
      const name = parts.find(part => part.type === 'month')?.value ?? '';
      if (/\p{L}/u.test(name)) {
        monthsByName[name.toLowerCase().replace(/\.$/, '')] ??= monthIndex + 1;
      }
    }
  }
  return monthsByName;
}

const monthsByLanguage = Object.fromEntries(
  LANGUAGES.map(language => [language, collectMonthNames(language)]),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(monthsByLanguage)}\n`);
