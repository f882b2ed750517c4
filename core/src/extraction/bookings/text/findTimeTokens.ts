import type { TextMatch, TextScanner } from '../../printed/TextScanner';
import { createToken } from './createToken';
import type { Token } from './Token';

const MORNING_PREFIX = '午前|上午|早上|凌晨|오전';
const AFTERNOON_PREFIX = '午後|下午|晚上|中午|오후|저녁';
const MORNING_SUFFIX =
  "in the morning|morgens|vormittags|du matin|de la manana|d(?:i|el) mattin[ao]|da manha|'s ochtends";
const AFTERNOON_SUFFIX =
  "(?:in the|this) (?:afternoon|evening)|abends|nachmittags|du soir|de l'apres-midi|de la tarde|di sera|del pomeriggio|da tarde|'s (?:avonds|middags)";
const NIGHT_SUFFIX = 'at night|tonight|nachts|de la noche|di notte|da noite';
const MORNING_PATTERN = new RegExp(
  String.raw`${MORNING_PREFIX}|${MORNING_SUFFIX}|^am|\d\s?a(?:\.? ?m\.?)?$`,
);
const AFTERNOON_PATTERN = new RegExp(
  String.raw`${AFTERNOON_PREFIX}|${AFTERNOON_SUFFIX}|^pm|\d\s?p(?:\.? ?m\.?)?$`,
);
const NIGHT_PATTERN = new RegExp(NIGHT_SUFFIX);
/** "At night" is before midnight from this hour on. */
const FIRST_NIGHT_HOUR = 6;

const MERIDIEM = String.raw`(?:(?: ?|\n(?=[ap]m(?! \d)))[ap]\.? ?m\b\.?|[ap]\b)`;
const HOUR_UNIT = String.raw` ?(?:h|hrs?|hs|uhr|uur|u|horas|hours|heures|hod|o'clock)\b`;
const HOUR = String.raw`\b(?<!\d[.,:])([01]?\d|2[0-4])`;
const ASIAN_MINUTE = String.raw`[時时点點시](?![間间간])(?: ?([0-5]?\d(?=[分분])|[0-5]\d|半|반)[分분]?)?`;
/** In order of priority. The first group that matches is the hour, and the second the minute. */
const TIME_PATTERNS = [
  [
    'colon',
    String.raw`(?:${MORNING_PREFIX}|${AFTERNOON_PREFIX}|\b[ap]m(?<!\d\s?..)) ?([01]?\d)(?::([0-5]\d)(?! ?[ap]m\b(?! \d))|${ASIAN_MINUTE})`,
  ],
  [
    'colon',
    String.raw`${HOUR}(?:[:.h]([0-5]\d))?(?:${HOUR_UNIT})? (?:${MORNING_SUFFIX}|${AFTERNOON_SUFFIX}|${NIGHT_SUFFIX})`,
  ],
  ['colon', String.raw`${HOUR}${ASIAN_MINUTE}`],
  ['colon', String.raw`${HOUR}:([0-5]\d)(?::\d\d)?(?:${MERIDIEM}|${HOUR_UNIT}| noon|(?!\d))`],
  ['letter', String.raw`${HOUR} ?[hu] ?([0-5]\d)\b`],
  [
    'suffixed',
    String.raw`${HOUR}(?:\.([0-5]\d))?(?: ?[ap]\.?m\b\.?| ?(?:uhr|uur|o'clock)\b|(?= ?- ?\d{1,2}(?:\.\d\d)? ?[ap]m\b)|\b(?<=\bklo?\.? [\d.]{1,5}))`,
  ],
  [
    'meridiemOnly',
    String.raw`\b(1[0-2]|0?\d)([0-5]\d)[ap]\b(?:(?<=(?:\b(?:lv|ar)\s[a-z\s]{3,24}|\d[ap]\s)\d{3,4}.)|(?=\s\d{3,4}[ap]\b))`,
  ],
  ['dotted', String.raw`${HOUR}\.([0-5]\d)(?:${HOUR_UNIT}|\b(?![.,]\d| ?%))`],
  ['hour', String.raw`${HOUR} ?h\b`],
  [
    'compact',
    String.raw`\b([01]\d|2[0-3])([0-5]\d)(?: ?(?:hrs?|h)\b|(?= ?- ?\d{4} ?hr)|\b(?<=(?:(?:\b(?:dep|arr)[a-z]{0,6}(?: time)?\.?:?|\bhk\d)\s(?:\d{4}[\s-])?\d{4}|(?:\bat|\x01|\([a-z]{3}\))\s(?:\d{4}[\s-])?\d{3}[05])))`,
  ],
  ['suffixed', String.raw`\b(?:12 )?(?:noon|midday|mediodia|mezzogiorno|meio-dia)\b`],
].map(([shape, source = '']) => ({ shape, pattern: new RegExp(source, 'g') }));

export function findTimeTokens(scanner: TextScanner): Token[] {
  return TIME_PATTERNS.flatMap(({ shape, pattern }) =>
    scanner
      .consumeMatches(pattern)
      .map(match => createToken(match, 'time', shape, readTime(match))),
  );
}

function readTime({ text, groups }: TextMatch): string {
  const [hourText = '12', minuteText = '0'] = groups.filter(Boolean);
  const hour = readHour(Number(hourText), text);
  const minute = /\d/.test(minuteText) ? minuteText : '30';
  return hour === 24 ? '23:59' : `${String(hour).padStart(2, '0')}:${minute.padStart(2, '0')}`;
}

function readHour(printedHour: number, text: string): number {
  const isNight = NIGHT_PATTERN.test(text);
  const hour = printedHour % 12;
  if (AFTERNOON_PATTERN.test(text) || (isNight && hour >= FIRST_NIGHT_HOUR)) {
    return hour + 12;
  }
  return printedHour === 12 && (isNight || MORNING_PATTERN.test(text)) ? 0 : printedHour;
}
