import { convertColonPrices } from './amounts/convertColonPrices';
import { createLabelClassifier } from './amounts/createLabelClassifier';
import { findAmounts, type Amount } from './amounts/findAmounts';
import { findNumberTokens } from './amounts/findNumberTokens';
import { isPayable } from './amounts/isPayable';
import { detectNumberFormat } from '../printed/numberFormat';
import { findReceiptCurrency } from './currency/findReceiptCurrency';
import { rankCountries } from './currency/rankCountries';
import { findDate } from './date/findDate';
import { findItems, type Itemization } from './items/findItems';
import { buildRows } from './layout/buildRows';
import { createRow, joinRows, type ReceiptRow } from './layout/ReceiptRow';
import type { Finding, ReceiptContext } from './ParsedReceipt';
import type { TextBox } from '../../foundation/adapters/TextRecognizer';
import { findTax } from './total/findCharges';
import { findTotal, type Total } from './total/findTotal';

interface Figures {
  /** Where the receipt was probably printed. */
  countryCode: string | null;
  rows: ReceiptRow[];
  amounts: Amount[];
  total: Total | null;
  tax: Finding<number> | null;
  itemization: Itemization | null;
  currency: Finding<string> | null;
  date: Finding<string> | null;
}

/** Bounds on the work for a picture of dense text. A metre of receipt has about 600 words. */
const MAX_BOX_COUNT = 2000;
const MAX_BOX_TEXT_LENGTH = 120;
const MAX_ROW_BOX_COUNT = 24;
const MAX_NUMBER_COUNT = 1000;
/** In line heights. Too small to separate boxes that are level with each other. */
const ALTERNATIVE_COLUMN_OFFSETS = [-0.35, 0.35];
const MIN_ALTERNATIVE_SCORE_GAIN = 1;
/** A printed rule, with the stray letters that are read into it. */
const RULE_PATTERN = /^\S{0,3}[#=]{6,}\D*$/;

/**
 * On curled paper an amount can lie between two labels. Unless arithmetic confirms the total,
 * such amounts are also paired upward and downward, and a pairing that adds up better wins.
 */
export function readFigures(boxes: TextBox[], context: ReceiptContext): Figures {
  const levelRows = readRows(boxes, 0);
  const text = joinRows(levelRows);
  const countries = rankCountries(text, [
    context.countryCode,
    ...(context.otherCountryCodes ?? []),
  ]);
  const countryCode = countries[0]?.countryCode ?? null;
  const date = findDate(levelRows, countryCode, context);
  const classifyLabel = createLabelClassifier(text);
  const figures = parseRows(levelRows);
  const isSettled = Boolean(figures.total?.isCertain && figures.total.isVerified);
  if (isSettled && countUnpairedItems(figures) === 0) {
    return figures;
  }
  return ALTERNATIVE_COLUMN_OFFSETS.map(offset => readRows(boxes, offset))
    .filter(rows => joinRows(rows) !== text)
    .map(parseRows)
    .reduce((best, other) => {
      const isBetter =
        (!isSettled && isBetterTotal(other.total, best.total)) || pairsMoreItems(other, best);
      return isBetter ? other : best;
    }, figures);

  function parseRows(printedRows: ReceiptRow[]): Figures {
    const rows = convertColonPrices(printedRows, classifyLabel);
    // The currency decides how numbers are read, and the mark at the total decides the currency.
    const tokens = rows.flatMap(findNumberTokens).slice(-MAX_NUMBER_COUNT);
    const evidence = { rows, tokens, countries, date: date?.value ?? null };
    const likelyCurrency = findReceiptCurrency(evidence)?.value ?? null;
    const format = detectNumberFormat(tokens, likelyCurrency);
    const amounts = findAmounts(rows, tokens, format, classifyLabel).filter(amount =>
      isPayable(amount, likelyCurrency, format),
    );
    const total = findTotal(amounts, likelyCurrency);
    const currency = findReceiptCurrency(evidence, total?.occurrences);
    const tax = total && findTax(amounts, total);
    const itemization = total && findItems({ rows, amounts, total, format, tax: tax?.value ?? 0 });
    return { countryCode, rows, amounts, total, tax, itemization, currency, date };
  }
}

function isBetterTotal(alternative: Total | null, current: Total | null): boolean {
  return (
    alternative !== null &&
    alternative.isVerified &&
    alternative.score >= (current?.score ?? 0) + MIN_ALTERNATIVE_SCORE_GAIN
  );
}

function pairsMoreItems(alternative: Figures, current: Figures): boolean {
  return (
    alternative.total?.value === current.total?.value &&
    Number(alternative.total?.isCertain) >= Number(current.total?.isCertain) &&
    countUnpairedItems(alternative) < countUnpairedItems(current)
  );
}

/** The items whose amount has no word on its row. Items that do not add up are all in doubt. */
function countUnpairedItems({ itemization }: Figures): number {
  return itemization?.isReconciled
    ? itemization.items.filter(({ row }) => !/\p{L}{3}|[\u3040-\ud7af]/u.test(row.text)).length
    : Infinity;
}

function readRows(boxes: TextBox[], columnOffset: number): ReceiptRow[] {
  const usableBoxes = boxes
    .filter(
      ({ text, corners }) =>
        text.trim() &&
        !RULE_PATTERN.test(text) &&
        corners.every(({ x, y }) => Number.isFinite(x + y)),
    )
    .slice(0, MAX_BOX_COUNT)
    .map(box => ({ ...box, text: box.text.slice(0, MAX_BOX_TEXT_LENGTH) }));
  return buildRows(usableBoxes, columnOffset).map((rowBoxes, index) =>
    createRow(rowBoxes.slice(0, MAX_ROW_BOX_COUNT), index),
  );
}
