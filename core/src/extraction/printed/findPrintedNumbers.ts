import { findAdjacentMark, listCurrencyMarks, type CurrencyMark } from './currencyMarks';
import { getMatchSpan, type Span } from './Span';

/** A printed number that may be money. Its value depends on the document's number format. */
export interface PrintedNumber extends Span {
  text: string;
  isNegative: boolean;
  currencyMark: CurrencyMark | null;
}

const NON_MONEY_PATTERNS = [
  /\d{1,4}([./-]) ?\d{1,2}\1 ?\d{2,4}/g, // dates
  /\d{1,2}:\d\d(:\d\d)?/g, // times
  /\b[012]?\d\.[03]0 ?- ?[12]\d\.[03]0\b/g, // opening hours
  /\d{1,3}([.,] ?\d{1,3})? ?%|%\d{1,2}(?![\d.,])/g, // rates
  /\d+([/-]\d{3,})+|\d+\/\d+|\d{9,}/g, // references and phone numbers
  /[#№] ?\d+|[*xX]{3,} ?\d{3,4}(?![.,\d])/g, // serial and masked card numbers
  /\d+ ?[年月日時时分点點个個件名人号號楼樓년월일개]/g, // counters
];
const NUMBER_PATTERN = new RegExp(
  [
    /\d{1,2}(,\d\d)+,\d{3}(\.\d\d)?(?!\d)/, // 1,23,456.00
    /[1-9]\d{0,2}([.,] ?\d{3}(?!\d))+([.,] ?\d{1,2}(?!\d))?/, // 1.234,50
    /[1-9]\d{0,2}( \d{3}(?!\d))+([.,]\d{1,2})?(?![.,]?\d)/, // 1 234,50
    /\d+ ?[.,] ?\d\d(?![.,]?\d)/, // 12, 50
    /\d*[.,]\d\d(?!\d)|\d+([.,]\d+)?/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'g',
);
const MAX_DIGIT_COUNT = 12;

export function findPrintedNumbers(line: string): PrintedNumber[] {
  const text = NON_MONEY_PATTERNS.reduce(
    (masked, pattern) => masked.replace(pattern, match => '_'.repeat(match.length)),
    // The point of an abbreviation, as in `Rs.50`, is not a decimal separator.
    line.replace(/([\p{L}.])[.,](?=\d)/gu, '$1 '),
  );
  const marks = listCurrencyMarks(line);
  return [...text.matchAll(NUMBER_PATTERN)].flatMap(match => {
    const span = getMatchSpan(match);
    const [textBefore, textAfter] = [text.slice(0, span.start), text.slice(span.end)];
    const currencyMark = findAdjacentMark(line, marks, span);
    const isPartOfCode =
      /^\d+$/.test(match[0]) &&
      (/^0\d/.test(match[0]) ||
        (!currencyMark &&
          (/\d[a-z]+$/i.test(textBefore) || /^([a-z]{3}|[a-z]+\d)/i.test(textAfter))));
    if (isPartOfCode || match[0].replace(/\D/g, '').length > MAX_DIGIT_COUNT) {
      return [];
    }
    const isNegative =
      /(^|[^-])[-▲△](\p{Sc}|\p{Lu}{2,3} ?)?$/u.test(textBefore) ||
      (/[.,]\d\d$/.test(match[0]) && /^-(?![-\d])/.test(textAfter));
    const compactText = match[0].replace(/ ?([.,]) ?/g, '$1');
    return [{ ...span, text: compactText, isNegative, currencyMark }];
  });
}
