import type { TextMatch, TextScanner } from './TextScanner';

export interface PrintedDate extends TextMatch {
  /** In a `numeric` date, `day` and `month` are the first and second number, in either role. */
  shape: 'named' | 'iso' | 'numeric';
  day: number;
  month: number;
  /** Gregorian. */
  year: number | undefined;
  weekdayIndex: number | undefined;
}

/** Folded names, to month numbers from 1 and to day indexes from Sunday. */
export interface CalendarNames {
  months: Map<string, number>;
  weekdays: Map<string, number>;
}

/** Consumes the dates of a folded text, and returns them in reading order. */
export type DateReader = (scanner: TextScanner) => PrintedDate[];

type DatePart = 'weekday' | 'day' | 'month' | 'year' | 'era';
type DateFormat = [source: string, parts: DatePart[], shape: PrintedDate['shape']];

/** Gregorian year = year of the era + offset. */
export const ERA_OFFSETS = { buddhist: -543, minguo: 1911, heisei: 1988, reiwa: 2018 };

const ORDINAL = '(?:st|nd|rd|th|er|o|°)?';
const DAY = String.raw`\b(?<!\d[:.])(\d{1,2})${ORDINAL}`;
const NOT_A_TIME = String.raw`(?![:.]\d|\d| ?(?:h|[ap]m|uhr)\b|h\d)`;
const FULL_YEAR = String.raw`(?:\.?,?[\s/-]?(?:del? )?(20\d\d)(?!\d))`;
const YEAR = String.raw`(?:\.?(?:,?[\s/-]?(?:del? )?(?=20\d\d)|[ /-]?'?|, ')(20\d\d(?! \d{4}\b)|\d\d(?![a-z]| [a-z]{3}\b.? ?\d))${NOT_A_TIME})?`;
const RANGE = String.raw`\.? ?(?:-|to|bis(?: zum)?|au|al?|t/m|tot(?: en met)?|till?|do) ?`;
const DAY_TO_MONTH = String.raw`\.?[ /-]?(?:de |of )?`;

export function createDateReader(names: CalendarNames): DateReader {
  const formats = listDateFormats(names).map(([source, parts, shape]) => ({
    pattern: new RegExp(source, 'g'),
    readMatch: (match: TextMatch) => readDate(match, parts, shape, names),
  }));
  return scanner =>
    formats
      .flatMap(({ pattern, readMatch }) =>
        scanner.consumeMatches(pattern, match => isPlausibleDate(readMatch(match))).map(readMatch),
      )
      .sort((left, right) => left.start - right.start);
}

function buildAlternation(names: Map<string, number>): string {
  return [...names.keys()].sort((left, right) => right.length - left.length).join('|') || '$^';
}

/** In order of priority. The first three read the bare day of "3–7 April", "April 3–7" and "3.–7.4.". */
function listDateFormats({ months, weekdays }: CalendarNames): DateFormat[] {
  const weekdayName = String.raw`\b(${buildAlternation(weekdays)})(?:-feira)?\b\.?,?\s?(?:den |d\. |the |dia |- )?`;
  const weekday = `(?:${weekdayName})?`;
  const weekdayAfter = String.raw`(?:\.? ?\((${buildAlternation(weekdays)}|[^\x00-\x7f]{1,4})\.?\)| ?(?:星期.|[周週].|.曜日|.요일))?`;
  const month = `(${buildAlternation(months)})(?![a-z])`;
  return [
    [
      String.raw`${DAY}(?=${RANGE}\d{1,2}${ORDINAL}${DAY_TO_MONTH}${month}${FULL_YEAR}?)(?<!(?:terminal|gate|flight|leg|\bday|of|for|platform|hotel|stay) \d+)`,
      ['day', 'month', 'year'],
      'named',
    ],
    [
      String.raw`\b(?=\d)(?<=\b(?<!\d\.? ?)${month}\.? \d{1,2}${ORDINAL}${RANGE})(\d{1,2})${ORDINAL}${NOT_A_TIME}(?! [a-z]{3})${FULL_YEAR}?`,
      ['month', 'day', 'year'],
      'named',
    ],
    [
      String.raw`${DAY}\.(?= ?- ?\d{1,2}\.(\d{1,2})\.(20\d\d)?)`,
      ['day', 'month', 'year'],
      'numeric',
    ],
    [
      String.raw`(?:(令和|平成)? ?(\d{1,4}|元) ?[年년] ?)?(\d{1,2}) ?[月월] ?(\d{1,2})(?: ?[日일号])?${weekdayAfter}`,
      ['era', 'year', 'month', 'day'],
      'named',
    ],
    [
      String.raw`${weekday}\b(2[05]\d\d)(?:[-/]|\. ?)(\d{1,2})(?:[-/]|\. ?)(\d{1,2})(?:t(?=\d)|\b(?!\.\d)(?:\.(?<=\. \d+\.))?)${weekdayAfter}`,
      ['weekday', 'year', 'month', 'day'],
      'iso',
    ],
    [
      String.raw`\b(20\d\d)(?:\. |-)${month}\.?[ -](\d{1,2})\b\.?`,
      ['year', 'month', 'day'],
      'named',
    ],
    [
      String.raw`${weekday}\b(?<!\d[.:/])(?!\d-\d\d?-\d\d\b)(\d{1,2})(?:\. ?|[/-])(\d{1,2})(?:\. (?=20\d\d)|[./-])(2[05]\d\d|\d\d)(?![.:/]?\d)${weekdayAfter}`,
      ['weekday', 'day', 'month', 'year', 'weekday'],
      'numeric',
    ],
    [
      String.raw`\b(\d{1,2}) ?thang ?(\d{1,2})(?:,? ?(?:nam ?)?(20\d\d))?`,
      ['day', 'month', 'year'],
      'named',
    ],
    [
      String.raw`${weekday}${DAY}(?:${DAY_TO_MONTH}|\.?\s(?=[a-z]+\.?\s20\d\d)|\n(?<=\n\d\d?\n)(?=[a-z]+\n))${month}(?!\.? \d{1,2}${ORDINAL},? 20\d\d)${YEAR}${weekdayAfter}`,
      ['weekday', 'day', 'month', 'year'],
      'named',
    ],
    [
      String.raw`${weekday}\b${month}\.?(?:[ -]?|\n(?=\d\d?, 20\d\d))(\d{1,2})${ORDINAL}\b${NOT_A_TIME}${FULL_YEAR}?${weekdayAfter}`,
      ['weekday', 'month', 'day', 'year'],
      'named',
    ],
    [
      String.raw`${weekday}\b(?<!\d[.:,])(\d{1,2})\. ?(0?[1-9]|1[0-2])\.(?!\d)`,
      ['weekday', 'day', 'month'],
      'numeric',
    ],
    [
      String.raw`${weekday}\b(?<!\d[.:,])(\d\d)\.(0[1-9]|1[0-2])(?=[ \t]\d\d[:h]\d\d)`,
      ['weekday', 'day', 'month'],
      'numeric',
    ],
    [
      String.raw`\b(?<![/.])(\d{1,2})[/.](\d{1,2})(?= ?\([日月火水木金土일월화수목금토])${weekdayAfter}`,
      ['month', 'day'],
      'iso',
    ],
    [
      String.raw`(?:${weekdayName}|\b(?=\d\d/\d\d)|\b(?<=\b(?:on|le|el|il|dia|op) ))(?<![/.])(\d{1,2})/(\d{1,2})\b(?!/)`,
      ['weekday', 'day', 'month'],
      'numeric',
    ],
  ];
}

function readDate(
  match: TextMatch,
  parts: DatePart[],
  shape: PrintedDate['shape'],
  { months, weekdays }: CalendarNames,
): PrintedDate {
  const getPart = (part: DatePart): string =>
    match.groups.find((group, index) => group && parts[index] === part) ?? '';
  return {
    ...match,
    shape,
    day: Number(getPart('day')),
    month: months.get(getPart('month')) ?? Number(getPart('month')),
    year: getPart('year') ? readYear(getPart('year'), getPart('era')) : undefined,
    weekdayIndex: weekdays.get(getPart('weekday')),
  };
}

function readYear(text: string, era: string): number {
  const year = text === '元' ? 1 : Number(text);
  if (era) {
    return year + (era === '令和' ? ERA_OFFSETS.reiwa : ERA_OFFSETS.heisei);
  }
  if (year >= 1000) {
    return year >= 2500 ? year + ERA_OFFSETS.buddhist : year;
  }
  return year + (year >= 100 ? ERA_OFFSETS.minguo : 2000);
}

function isPlausibleDate({ day, month }: PrintedDate): boolean {
  return Math.min(day, month) >= 1 && Math.min(day, month) <= 12 && Math.max(day, month) <= 31;
}
