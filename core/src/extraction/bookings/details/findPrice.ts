import { findMarkMeaning } from '../../../foundation/money/currencySymbols';
import { findCountry } from '../../../foundation/regions/regions';
import { findPrintedNumbers, type PrintedNumber } from '../../printed/findPrintedNumbers';
import {
  detectNumberFormat,
  readTokenValue,
  serializeThousandths,
} from '../../printed/numberFormat';
import type { BookingFields, FieldValue } from '../Booking';
import { getRuleConfidence, sumWeights } from '../model/sumWeights';
import { matchMeanings, type Token, type TokenizedText } from '../text/Token';

interface Amount {
  /** In thousandths. */
  value: number;
  /** The currencies that its mark can stand for; empty without a mark. */
  currencies: string[];
  score: number;
}

const WEIGHTS = {
  total: 4,
  price: 2.5,
  marked: 0.5,
  surcharge: -2.6,
  perUnit: -2.8,
  unrelated: -5,
  sentence: -1.6,
};
const MIN_CERTAIN_SCORE = 3;
const MAX_LABEL_TOKEN_COUNT = 20;
const MAX_LABEL_LINE_COUNT = 2;
/** In characters around a number: room for its currency mark and its remaining digits. */
const [MARK_LENGTH, AMOUNT_LENGTH] = [8, 24];

const isNumeric = matchMeanings('money digits code flightCode time');
const isPriceWord = matchMeanings('total price surcharge');
const isUnrelated = matchMeanings('cancellation promotion duration baggage account superseded');
const isSentenceWord = matchMeanings('prose conditional copula');
const isCountedNoun = matchMeanings(
  'night party room ticket person dateLabel shipping baggage account',
);

/** The booking's total. `countryCode` decides between the currencies that share a sign. */
export function findPrice(source: TokenizedText, countryCode: string | undefined): BookingFields {
  const amounts = listAmounts(source).filter(({ score }) => score > 0);
  const bestScore = Math.max(...amounts.map(({ score }) => score));
  const [first, ...others] = amounts.filter(({ score }) => score === bestScore);
  const alternatives = others.filter(
    ({ currencies, value }) => currencies[0] === first?.currencies[0] && value !== first?.value,
  );
  if (!first || (bestScore <= WEIGHTS.marked && alternatives.length > 1)) {
    return {};
  }
  // Of several totals, the largest includes the others.
  const value = Math.max(first.value, ...alternatives.map(amount => amount.value));
  const priceCurrency = selectCurrency(
    source.tokens,
    first.currencies,
    isChinese(source.text) ? (countryCode ?? 'CN') : countryCode,
  );
  const confidence = getRuleConfidence(bestScore >= MIN_CERTAIN_SCORE && alternatives.length === 0);
  return priceCurrency
    ? {
        price: { value: serializeThousandths(value, priceCurrency.value), confidence },
        priceCurrency,
      }
    : {};
}

/** Han characters without kana. */
function isChinese(text: string): boolean {
  return /[\u4e00-\u9fff]/.test(text) && !/[\u3041-\u30fa]/.test(text);
}

function listAmounts({ text, tokens }: TokenizedText): Amount[] {
  const amounts: Amount[] = [];
  let [previousEnd, labelStartIndex, priceWordIndex] = [0, 0, -Infinity];
  tokens.forEach((token, index) => {
    priceWordIndex = isPriceWord(token) ? index : priceWordIndex;
    if (token.start < previousEnd) {
      labelStartIndex = index + 1;
      return;
    }
    const isPossible =
      token.symbol === 'money' ||
      (isNumeric(token) && index - priceWordIndex < 2 * MAX_LABEL_TOKEN_COUNT);
    const number = isPossible && readNumberAt(text, token);
    if (!number) {
      return;
    }
    const label = readPriceLabel(tokens, labelStartIndex, index);
    const following = tokens.slice(index + 1, index + 8).filter(({ start }) => start >= number.end);
    const amount = readAmount(number, label, following);
    if (amount) {
      amounts.push(amount);
      [previousEnd, labelStartIndex] = [number.end, index + 1];
    }
  });
  return amounts;
}

/** The number that overlaps `token`, with offsets into `text`. */
function readNumberAt(text: string, { start, end }: Token): PrintedNumber | undefined {
  const prefix =
    /(?:\s|^)[^\n]*$/.exec(text.slice(Math.max(0, start - MARK_LENGTH), start))?.[0] ?? '';
  const offset = start - prefix.length;
  const [rest = ''] = text.slice(start, end + AMOUNT_LENGTH).split('\n');
  return findPrintedNumbers((prefix + rest).replace(/(?<=\d)'(?=\d{3})/g, ' '))
    .map(number => ({ ...number, start: number.start + offset, end: number.end + offset }))
    .find(number => number.start < end && number.end > start);
}

/** The words since the previous amount, from the nearest line that speaks of money. */
function readPriceLabel(tokens: Token[], startIndex: number, index: number): Token[] {
  const { lineIndex, header } = tokens[index] as Token;
  const words = tokens.slice(Math.max(startIndex, index - MAX_LABEL_TOKEN_COUNT), index);
  const labelLineIndex = words.filter(isPriceWord).at(-1)?.lineIndex ?? -Infinity;
  if (labelLineIndex < lineIndex && header) {
    return header;
  }
  const isNear = lineIndex - labelLineIndex <= MAX_LABEL_LINE_COUNT;
  return words.filter(
    word => word.lineIndex === lineIndex || (isNear && word.lineIndex === labelLineIndex),
  );
}

function readAmount(number: PrintedNumber, label: Token[], following: Token[]): Amount | undefined {
  const { currencyMark, text, isNegative } = number;
  const hasTag = (tag: string, words = label): boolean => words.some(word => word.tag === tag);
  const isMarked = Boolean(
    currencyMark &&
    (currencyMark.isDistinct ||
      (currencyMark.end - currencyMark.start > 1 && label.some(isPriceWord))),
  );
  const currencies = (isMarked && currencyMark?.currencies) || [];
  const value = readTokenValue(text, detectNumberFormat([number], currencies[0] ?? null));
  if (!value || (!isMarked && (!/[.,]\d{2,3}$/.test(text) || isCountedNoun(following[0])))) {
    return undefined;
  }
  const ownWords = label.slice(
    0,
    label.findIndex(
      word => word.tag === 'including' || word.symbol === '(' || word.symbol === 'with',
    ) >>> 0,
  );
  const isIncluded = !ownWords.some(isPriceWord) && hasTag('surcharge');
  const score = sumWeights(WEIGHTS, {
    total: hasTag('total'),
    price: hasTag('price') && !hasTag('total'),
    marked: isMarked,
    surcharge: isIncluded || hasTag('surcharge', ownWords),
    perUnit: [...label, ...following.slice(0, 2)].some(
      (word, index, words) =>
        (word.tag === 'perUnit' || word.symbol === '/') &&
        /^(?:night|party|person|room|dateLabel|ticket)$/.test(words[index + 1]?.symbol ?? ''),
    ),
    unrelated:
      isNegative ||
      label.some(word => isUnrelated(word) && (!hasTag('total') || word.symbol !== 'baggage')),
    sentence: label.filter(isSentenceWord).length > 2,
  });
  return { value, currencies, score };
}

/** A shared sign such as "$" is the currency whose code the text prints, or else the country's. */
function selectCurrency(
  tokens: Token[],
  currencies: string[],
  countryCode: string | undefined,
): FieldValue | undefined {
  const isPossible = (code: string | undefined): boolean =>
    code !== undefined && (currencies.length === 0 || currencies.includes(code));
  const printedCurrency = tokens
    .filter(
      ({ symbol, text, letterCase }) =>
        symbol === 'money' || (symbol === 'word' && text.length === 3 && letterCase === 'upper'),
    )
    .flatMap(({ text }) => findMarkMeaning(text.replace(/[\d., ]/g, '').toUpperCase()) ?? [])
    .find(
      mark =>
        mark.isDistinct &&
        (currencies.length === 0 || mark.currencies.length === 1) &&
        isPossible(mark.currencies[0]),
    )?.currencies[0];
  const countryCurrency = findCountry(countryCode)?.currency;
  const value = [printedCurrency, countryCurrency, currencies[0]].find(isPossible);
  const isCertain =
    currencies.length > 0 &&
    (value === printedCurrency ||
      (value === currencies[0] && (value === countryCurrency || currencies.length < 4)));
  return value ? { value, confidence: getRuleConfidence(isCertain) } : undefined;
}
