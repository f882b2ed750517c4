import type { ExpenseCategory } from '../../records/budgetDeclarations';
import type { DateRange } from '../../foundation/time/calendarDates';
import type { TextCorners } from '../../foundation/adapters/TextRecognizer';

export const RECEIPT_FIELDS = ['total', 'currency', 'date', 'merchant', 'tax', 'tip'] as const;

export type ReceiptField = (typeof RECEIPT_FIELDS)[number];

/** Breaks ties. Evidence printed on the receipt outweighs it. */
export interface ReceiptContext {
  countryCode: string | null;
  tripDates: DateRange | null;
  today: string;
}

/** A field that was not found is null. Amounts are decimal text; a refund's are negative. */
export interface ParsedReceipt extends Record<ReceiptField, string | null> {
  category: ExpenseCategory;
  uncertainFields: ReceiptField[];
  /** Where each field is printed. */
  sources: Partial<Record<ReceiptField, TextCorners>>;
  /** Every printed amount that the user can pick as the total. */
  amounts: { value: string; corners: TextCorners }[];
  /** The recognized text, one printed row per line. */
  text: string;
}

export interface Finding<Value> {
  value: Value;
  isCertain: boolean;
  corners?: TextCorners;
}
