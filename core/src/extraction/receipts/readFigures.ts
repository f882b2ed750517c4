import { convertColonPrices } from './amounts/convertColonPrices';
import { createLabelClassifier } from './amounts/createLabelClassifier';
import { findAmounts, type Amount } from './amounts/findAmounts';
import { findNumberTokens } from './amounts/findNumberTokens';
import { detectNumberFormat } from '../printed/numberFormat';
import { findReceiptCurrency } from './currency/findReceiptCurrency';
import { rankCountries } from './currency/rankCountries';
import { findDate } from './date/findDate';
import { buildRows } from './layout/buildRows';
import { createRow, joinRows, type ReceiptRow } from './layout/ReceiptRow';
import type { Finding, ReceiptContext } from './ParsedReceipt';
import type { TextBox } from '../../foundation/adapters/TextRecognizer';
import { findTotal, type Total } from './total/findTotal';

interface Figures {
  rows: ReceiptRow[];
  amounts: Amount[];
  total: Total | null;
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

/**
 * On curled paper an amount can lie between two labels. Unless arithmetic confirms the total,
 * such amounts are also paired upward and downward, and a pairing that adds up better wins.
 */
export function readFigures(boxes: TextBox[], context: ReceiptContext): Figures {
  const levelRows = readRows(boxes, 0);
  const text = joinRows(levelRows);
  const countries = rankCountries(text, context.countryCode);
  const date = findDate(levelRows, countries[0]?.countryCode ?? null, context);
  const classifyLabel = createLabelClassifier(text);
  const figures = parseRows(levelRows);
  if (figures.total?.isCertain && figures.total.isVerified) {
    return figures;
  }
  return ALTERNATIVE_COLUMN_OFFSETS.map(offset => readRows(boxes, offset))
    .filter(rows => joinRows(rows) !== text)
    .map(parseRows)
    .reduce((best, other) => (isBetterTotal(other.total, best.total) ? other : best), figures);

  function parseRows(printedRows: ReceiptRow[]): Figures {
    const rows = convertColonPrices(printedRows, classifyLabel);
    // The currency decides how numbers are read, and the mark at the total decides the currency.
    const tokens = rows.flatMap(findNumberTokens).slice(-MAX_NUMBER_COUNT);
    const evidence = { rows, tokens, countries, date: date?.value ?? null };
    const likelyCurrency = findReceiptCurrency(evidence)?.value ?? null;
    const format = detectNumberFormat(tokens, likelyCurrency);
    const amounts = findAmounts(rows, tokens, format, classifyLabel);
    const total = findTotal(amounts, likelyCurrency);
    const currency = findReceiptCurrency(evidence, total?.occurrences);
    return { rows, amounts, total, currency, date };
  }
}

function isBetterTotal(alternative: Total | null, current: Total | null): boolean {
  return (
    alternative !== null &&
    alternative.isVerified &&
    alternative.score >= (current?.score ?? 0) + MIN_ALTERNATIVE_SCORE_GAIN
  );
}

function readRows(boxes: TextBox[], columnOffset: number): ReceiptRow[] {
  const usableBoxes = boxes
    .filter(
      ({ text, corners }) => text.trim() && corners.every(({ x, y }) => Number.isFinite(x + y)),
    )
    .slice(0, MAX_BOX_COUNT)
    .map(box => ({ ...box, text: box.text.slice(0, MAX_BOX_TEXT_LENGTH) }));
  return buildRows(usableBoxes, columnOffset).map((rowBoxes, index) =>
    createRow(rowBoxes.slice(0, MAX_ROW_BOX_COUNT), index),
  );
}
