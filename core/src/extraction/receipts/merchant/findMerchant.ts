import type { TextCorners } from '../../../foundation/adapters/TextRecognizer';
import type { Amount } from '../amounts/findAmounts';
import { getSpanCorners, type ReceiptRow } from '../layout/ReceiptRow';
import type { Finding } from '../ParsedReceipt';
import { splitWords } from '../vocabulary/splitWords';
import { findChain } from './findChain';
import { haveSameStem, listHostNames } from './listHostNames';
import { countLetters, findMarkedName, listNameLines, type NameLine } from './listNameLines';
import { rankNameLines } from './rankNameLines';

const MAX_HEADER_ROW_COUNT = 14;
const MIN_SCORE = -1.4;
/** Below this, a name from elsewhere on the receipt is preferred. */
const MIN_PREFERRED_SCORE = 0.7;
/** Below this, so is a chain that the receipt names. */
const MIN_CONVINCING_SCORE = 1.5;
/** A line with a lower score is also certain when no other line comes close. */
const MIN_CERTAIN_MARGIN = 1.5;
const MIN_CERTAIN_CONFIDENCE = 0.9;

/**
 * Picks the merchant's name from the rows above the first price, or else from the footer.
 * `firstItemRowIndex` is infinite when the items are not known.
 */
export function findMerchant(
  rows: ReceiptRow[],
  amounts: Amount[],
  firstItemRowIndex: number,
): Finding<string> | null {
  const headerRowCount = Math.min(
    MAX_HEADER_ROW_COUNT,
    firstItemRowIndex,
    amounts.find(isLinePrice)?.row.index ?? Infinity,
  );
  const lines = listNameLines(rows, headerRowCount).filter(line => countLetters(line.name) >= 3);
  const rowLetters = rows.map(row => splitWords(row.text).join(''));
  const hostNames = listHostNames(rows);
  const [best, runnerUp] = rankNameLines(lines, rowLetters, hostNames).filter(
    ({ score }) => score >= MIN_SCORE,
  );
  const score = best?.score ?? MIN_SCORE;
  // A host name that is also printed on another row, as in an own brand, is the merchant's.
  const isOwnHost = (letters: string): boolean =>
    !best ||
    (!haveSameStem(best.letters, letters) &&
      rowLetters.filter(text => text.includes(letters)).length > 1);
  const fallback =
    (score < MIN_CONVINCING_SCORE && !best?.isChain && findMentionedChain(rows, amounts)) ||
    (score < MIN_PREFERRED_SCORE &&
      (findMarkedName(rows.slice(headerRowCount)) ??
        hostNames.find(({ letters }) => isOwnHost(letters))));
  if (fallback) {
    return { value: fallback.name, isCertain: false, corners: getRowCorners(fallback.row) };
  }
  if (!best) {
    return null;
  }
  const hasClearMargin =
    score >= MIN_PREFERRED_SCORE && score - (runnerUp?.score ?? MIN_SCORE) >= MIN_CERTAIN_MARGIN;
  return {
    value: best.name,
    isCertain:
      (score >= MIN_CONVINCING_SCORE || hasClearMargin) &&
      best.confidence >= MIN_CERTAIN_CONFIDENCE,
    corners: getLineCorners(best),
  };
}

/** A chain on a row with a price is the brand of something bought. */
function findMentionedChain(
  rows: ReceiptRow[],
  amounts: Amount[],
): { name: string; row: ReceiptRow } | undefined {
  const pricedRows = new Set(amounts.filter(isLinePrice).map(({ row }) => row));
  for (const row of rows) {
    const chain = pricedRows.has(row) ? undefined : findChain(row.text);
    if (chain?.isExact && chain.isDistinct) {
      return { name: chain.name, row };
    }
  }
  return undefined;
}

function isLinePrice({ row, text, end, currencyMark }: Amount): boolean {
  const isMoney = /\d[.,]\d\d$|\d[.,]\d00$/.test(text) || Boolean(currencyMark?.isDistinct);
  return isMoney && row.index > 1 && row.text.length - end < 5 && row.text.includes('\t');
}

function getRowCorners(row: ReceiptRow): TextCorners | undefined {
  return getSpanCorners(row, { start: 0, end: row.text.length });
}

function getLineCorners({ row, lastRow }: NameLine): TextCorners | undefined {
  const top = getRowCorners(row);
  const bottom = getRowCorners(lastRow);
  return top && bottom && [top[0], top[1], bottom[2], bottom[3]];
}
