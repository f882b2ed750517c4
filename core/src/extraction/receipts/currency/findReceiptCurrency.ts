import { findCountry } from '../../../foundation/regions/regions';
import { getMinorDigitCount } from '../../../foundation/money/minorUnits';
import type { Amount } from '../amounts/findAmounts';
import type { NumberToken } from '../amounts/findNumberTokens';
import { UNIT } from '../../printed/numberFormat';
import { getSpanCorners, type ReceiptRow } from '../layout/ReceiptRow';
import type { Finding } from '../ParsedReceipt';
import { FORMER_CURRENCIES } from '../../../foundation/money/currencySymbols';
import { listCurrencyMarks, type CurrencyMark } from '../../printed/currencyMarks';
import { rankCountries, type CountryScore } from './rankCountries';

export interface CurrencyEvidence {
  rows: ReceiptRow[];
  tokens: NumberToken[];
  countries: CountryScore[];
  date: string | null;
}

interface RowMark extends CurrencyMark {
  row: ReceiptRow;
}

/** A mark at the total overrides the location; marks elsewhere may belong to a converted amount. */
const SCORES = {
  atTotal: 6,
  labelLanguage: 3,
  atNumber: 1.5,
  heading: 1.5,
  weakMark: 0.4,
  place: 5,
  likeliest: 0.2,
};
const MAX_MARK_COUNT = 4;
const MIN_CERTAIN_MARGIN = 2;
/** With less on the receipt, such as one word of its language, the currency is only a guess. */
const MIN_CERTAIN_PRINTED_SCORE = 1;

/** `totals` are the places where the total is printed, once it is known. */
export function findReceiptCurrency(
  { rows, tokens, countries, date }: CurrencyEvidence,
  totals: Amount[] = [],
): Finding<string> | null {
  const scores = scorePlaces(countries, date);
  const printedScores = scorePlaces(
    countries
      .map(country => ({ ...country, score: country.printedScore }))
      .sort((first, second) => second.score - first.score),
    date,
  );
  function addPrintedScore(currency: string, score: number): void {
    scores.set(currency, (scores.get(currency) ?? 0) + score);
    printedScores.set(currency, (printedScores.get(currency) ?? 0) + score);
  }
  // A sign such as Kč is often misread, but a label in one country's own language survives.
  const labelCountries = rankCountries(totals[0]?.row.text ?? '', []);
  for (const currency of scorePlaces(
    labelCountries.length === 1 ? labelCountries : [],
    date,
  ).keys()) {
    addPrintedScore(currency, SCORES.labelLanguage);
  }
  const labeledTotals = totals.filter((amount, index) => index === 0 || amount.role !== 'item');
  const totalMarks = listMarks(labeledTotals).filter(mark => mark.isDistinct);
  const numberMarks = listMarks(tokens);
  const headingMarks = rows
    .flatMap(row => listCurrencyMarks(row.text).map(mark => ({ ...mark, row })))
    .filter(isHeading);
  const marks = [...totalMarks, ...numberMarks, ...headingMarks];
  for (const currency of new Set(marks.flatMap(mark => mark.currencies))) {
    const countMarks = (list: CurrencyMark[]): number =>
      Math.min(MAX_MARK_COUNT, list.filter(mark => mark.currencies.includes(currency)).length);
    const markScore =
      SCORES.atTotal * Math.min(1, countMarks(totalMarks)) +
      SCORES.atNumber * countMarks(numberMarks.filter(mark => mark.isDistinct)) +
      SCORES.weakMark * countMarks(numberMarks.filter(mark => !mark.isDistinct)) +
      SCORES.heading * Math.min(1, countMarks(headingMarks)) +
      SCORES.likeliest * Number(marks.some(mark => mark.currencies[0] === currency));
    addPrintedScore(currency, markScore);
  }
  const hasFraction = totals.some(({ value }) => value % UNIT !== 0);
  const [best, ...alternatives] = [...scores]
    .filter(([currency]) => !hasFraction || getMinorDigitCount(currency) > 0)
    .sort(([, first], [, second]) => second - first);
  if (!best) {
    return null;
  }
  const [value, score] = best;
  const printedScore = printedScores.get(value) ?? 0;
  const isRuledOut = ([alternative, alternativeScore]: [string, number]): boolean =>
    score - alternativeScore >= MIN_CERTAIN_MARGIN ||
    printedScore - (printedScores.get(alternative) ?? 0) >= MIN_CERTAIN_MARGIN;
  const source = marks.find(mark => mark.isDistinct && mark.currencies.includes(value));
  return {
    value,
    isCertain: printedScore >= MIN_CERTAIN_PRINTED_SCORE && alternatives.every(isRuledOut),
    corners: source && getSpanCorners(source.row, source),
  };
}

function listMarks(tokens: NumberToken[]): RowMark[] {
  return tokens.flatMap(({ currencyMark, row }) =>
    currencyMark ? [{ ...currencyMark, row }] : [],
  );
}

/** A mark that stands alone in its column or in brackets, as above a column of prices. */
function isHeading({ row, start, end, isDistinct }: RowMark): boolean {
  return (
    isDistinct &&
    /(^|[\t(])$/.test(row.text.slice(0, start)) &&
    /^($|[\t)])/.test(row.text.slice(end))
  );
}

function scorePlaces(countries: CountryScore[], date: string | null): Map<string, number> {
  const scale = Math.min(1, SCORES.place / (countries[0]?.score ?? 1));
  const scores = new Map<string, number>();
  for (const { countryCode, score } of countries) {
    const former = FORMER_CURRENCIES[countryCode];
    const currency =
      former && date && date < former.replacedOn
        ? former.currency
        : findCountry(countryCode)?.currency;
    if (currency && !scores.has(currency)) {
      scores.set(currency, score * scale);
    }
  }
  return scores;
}
