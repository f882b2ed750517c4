import { findPrintedNumbers, type PrintedNumber } from '../../printed/findPrintedNumbers';
import type { ReceiptRow } from '../layout/ReceiptRow';

export interface NumberToken extends PrintedNumber {
  row: ReceiptRow;
}

export function findNumberTokens(row: ReceiptRow): NumberToken[] {
  return findPrintedNumbers(row.text).map(printedNumber => ({ ...printedNumber, row }));
}
