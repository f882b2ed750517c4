const DIGITS_BY_LETTER: Record<string, string> = Object.fromEntries(
  ['0OoDQCU', '1Iil|!', '2Zz', '5Ss', '6Gb', '8B'].flatMap(([digit = '', ...letters]) =>
    letters.map(letter => [letter, digit]),
  ),
);
const DIGIT = `[\\d${Object.keys(DIGITS_BY_LETTER).join('')}]`;
const NUMERIC_DATE_PATTERN = new RegExp(
  `(?:2${DIGIT}{3}|${DIGIT}{1,2})([./-])${DIGIT}{1,2}\\1(?:[12Z]${DIGIT}{3}|${DIGIT}{2}(?!\\p{L}))`,
  'gu',
);
/** As in `AugO8' 19`, whose apostrophe can be misread or lost. */
const NAMED_MONTH_PATTERN = new RegExp(
  `\\b([A-Za-z0][A-Za-z][A-Za-z1])[ .]?(?!20\\d\\d)(${DIGIT}{2}|\\d(?= ))[ "\`‘”]{0,3}([0-3OlIZ]${DIGIT})(?![\\p{L}\\d:]|[.,/-]\\d)`,
  'gu',
);
const MAX_MISREAD_COUNT = 2;

/** Replaces letters that were read for the digits of a date, as in `0B/22/2015`. */
export function repairDateDigits(text: string): string {
  return text
    .replace(NUMERIC_DATE_PATTERN, (date: string, _separator, offset: number) =>
      // In `Till1/2/27`, the letter ends a word.
      /^\p{L}{2}/u.test(text.slice(Math.max(0, offset - 1))) && offset > 0
        ? date.charAt(0) + convertLetters(date.slice(1))
        : convertLetters(date),
    )
    .replace(/\bJu[TI1|](?= ?\d\d)/, 'Jul')
    .replace(NAMED_MONTH_PATTERN, (_date: string, month: string, day: string, year: string) =>
      [month, convertLetters(day), convertLetters(year)].join(' '),
    );
}

function convertLetters(text: string): string {
  const misreadCount = [...text].filter(character => character in DIGITS_BY_LETTER).length;
  return misreadCount > MAX_MISREAD_COUNT
    ? text
    : [...text].map(character => DIGITS_BY_LETTER[character] ?? character).join('');
}
