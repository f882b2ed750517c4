import { isTotalRole } from '../amounts/createLabelClassifier';
import type { ReceiptRow } from '../layout/ReceiptRow';
import { REFUND_TERMS } from '../vocabulary/headerTerms';
import { splitWords } from '../vocabulary/splitWords';
import { listTerms, TermMatcher } from '../vocabulary/TermMatcher';
import type { Finding } from '../ParsedReceipt';
import type { Total } from './findTotal';

const REFUND_MATCHER = new TermMatcher(listTerms([REFUND_TERMS]));
/** A longer row that mentions refunds is the shop's policy. */
const MAX_TITLE_LETTER_COUNT = 14;
const MAX_IDEOGRAPHIC_TITLE_LENGTH = 6;

/** A refund has a negative total, or says so in its title or at its total. One sign is a doubt. */
export function detectRefund(rows: ReceiptRow[], { occurrences }: Total): Finding<boolean> {
  const [source] = occurrences;
  // Payments are often printed as negative amounts on an ordinary sale.
  const hasNegativeTotal = isTotalRole(source.role)
    ? source.isNegative
    : source.role !== 'payment' && occurrences.every(amount => amount.isNegative);
  const hasRefundLabel = [
    ...rows.slice(0, source.row.index).filter(isTitle),
    // Below a payment, `Refund` is the change.
    source.row,
    ...occurrences.filter(({ role }) => role !== 'item').map(({ row }) => row),
  ].some(row => REFUND_MATCHER.listMatches(row.text).length > 0);
  return {
    value: hasNegativeTotal || hasRefundLabel,
    isCertain: hasNegativeTotal === hasRefundLabel,
  };
}

function isTitle({ text }: ReceiptRow): boolean {
  const letters = splitWords(text).join('');
  const maxLength = /[\u3040-\ud7af]/.test(letters)
    ? MAX_IDEOGRAPHIC_TITLE_LENGTH
    : MAX_TITLE_LETTER_COUNT;
  return letters.length <= maxLength && !/\d|\b(no|non|not|kein\w*|sin|pas)\b|不/i.test(text);
}
