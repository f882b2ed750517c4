import { findPrintedNumbers, type PrintedNumber } from '../../printed/findPrintedNumbers';
import type { ReceiptRow } from '../layout/ReceiptRow';

export interface NumberToken extends PrintedNumber {
  row: ReceiptRow;
}

export function findNumberTokens(row: ReceiptRow): NumberToken[] {
  const endsReference = ({ text, start }: PrintedNumber): boolean =>
    /^\d+$/.test(text) && /\d-$/.test(row.text.slice(0, start));
  return findPrintedNumbers(row.text)
    .filter(printedNumber => !endsReference(printedNumber))
    .map(printedNumber => ({ ...printedNumber, row }));
}
