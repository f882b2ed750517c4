import type { Amount } from '../amounts/findAmounts';
import { getSpanCorners, type ReceiptRow } from '../layout/ReceiptRow';
import type { Finding } from '../ParsedReceipt';
import type { TextCorners } from '../../../foundation/adapters/TextRecognizer';
import { splitWords } from '../vocabulary/splitWords';
import { haveSameStem, listHostNames } from './listHostNames';
import { countLetters, findMarkedName, listNameLines, type NameLine } from './listNameLines';
import { rankNameLines } from './rankNameLines';

const MAX_HEADER_ROW_COUNT = 14;
const MIN_SCORE = -1.4;
/** Below this, a name from elsewhere on the receipt is preferred. */
const MIN_PREFERRED_SCORE = 0.7;
const MIN_CERTAIN_SCORE = 1.5;
const MIN_CERTAIN_CONFIDENCE = 0.9;
/** Picks the merchant's name from the rows above the first price, or else from the footer. */
export function findMerchant(rows: ReceiptRow[], amounts: Amount[]): Finding<string> | null {
  const firstPrice = amounts.find(isLinePrice);
  const headerRowCount = Math.min(MAX_HEADER_ROW_COUNT, firstPrice?.row.index ?? Infinity);
  const lines = listNameLines(rows, headerRowCount).filter(line => countLetters(line.name) >= 3);
  const rowLetters = rows.map(row => splitWords(row.text).join(''));
  const hostNames = listHostNames(rows);
  const best = rankNameLines(lines, rowLetters, hostNames).find(({ score }) => score >= MIN_SCORE);
  if (!best || best.score < MIN_PREFERRED_SCORE) {
    // A host name that is also printed on another row, as in an own brand, is the merchant's.
    const fallback =
      findMarkedName(rows.slice(headerRowCount)) ??
      hostNames.find(
        ({ letters }) =>
          !best ||
          (!haveSameStem(best.letters, letters) &&
            rowLetters.filter(text => text.includes(letters)).length > 1),
      );
    if (fallback) {
      return { value: fallback.name, isCertain: false, corners: getRowCorners(fallback.row) };
    }
  }
  if (!best) {
    return null;
  }
  return {
    value: best.name,
    isCertain: best.score >= MIN_CERTAIN_SCORE && best.confidence >= MIN_CERTAIN_CONFIDENCE,
    corners: getLineCorners(best),
  };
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
