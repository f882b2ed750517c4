const DIGITS_BY_LETTER: Record<string, string> = Object.fromEntries(
  ['0OoDQC', '1Iil|!', '2Zz', '5Ss', '6Gb', '8B'].flatMap(([digit = '', ...letters]) =>
    letters.map(letter => [letter, digit]),
  ),
);
const DIGIT = `[\\d${Object.keys(DIGITS_BY_LETTER).join('')}]`;
const NUMERIC_DATE_PATTERN = new RegExp(
  `(?:2${DIGIT}{3}|${DIGIT}{1,2})([./-])${DIGIT}{1,2}\\1(?:[12Z]${DIGIT}{3}|${DIGIT}{2}(?!\\p{L}))`,
  'gu',
);
/** As in `AugO8' 19`. The month's own last letter is not part of the day. */
const NAMED_MONTH_PATTERN = new RegExp(
  `\\b([A-Za-z0][A-Za-z][A-Za-z1]) ?(${DIGIT}{2}|\\d) ?['"\`’‘”,] ?(${DIGIT}{2})(?!\\p{L})`,
  'gu',
);
const MAX_MISREAD_COUNT = 2;

/** Replaces letters that were read for the digits of a date, as in `0B/22/2015`. Keeps offsets. */
export function repairDateDigits(text: string): string {
  return text
    .replace(NUMERIC_DATE_PATTERN, (date: string, _separator, offset: number) =>
      // In `Till1/2/27`, the letter ends a word.
      /^\p{L}{2}/u.test(text.slice(Math.max(0, offset - 1))) && offset > 0
        ? date.charAt(0) + convertLetters(date.slice(1))
        : convertLetters(date),
    )
    .replace(NAMED_MONTH_PATTERN, (date: string, month: string) => {
      const numbers = convertLetters(date.slice(month.length));
      return month + numbers.replace(/['"`’‘”]/, ' ');
    });
}

function convertLetters(text: string): string {
  const misreadCount = [...text].filter(character => character in DIGITS_BY_LETTER).length;
  return misreadCount > MAX_MISREAD_COUNT
    ? text
    : [...text].map(character => DIGITS_BY_LETTER[character] ?? character).join('');
}
