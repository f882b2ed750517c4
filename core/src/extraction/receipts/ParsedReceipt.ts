import type { ExpenseCategory } from '../../records/budgetDeclarations';
import type { DateRange } from '../../foundation/time/calendarDates';
import type { TextCorners } from '../../foundation/adapters/TextRecognizer';

export const RECEIPT_FIELDS = ['total', 'currency', 'date', 'merchant', 'tax', 'tip'] as const;

export type ReceiptField = (typeof RECEIPT_FIELDS)[number];

/** Breaks ties. Evidence printed on the receipt outweighs it. */
export interface ReceiptContext {
  /** Of the stop where the receipt was probably printed. */
  countryCode: string | null;
  /** Of the same day's other stops, on a travel day. */
  otherCountryCodes?: string[];
  tripDates: DateRange | null;
  today: string;
}

/** One line of the bill. */
export interface ReceiptItem {
  /** Empty when it is illegible. */
  name: string;
  /** For the whole quantity and before discounts, as unsigned decimal text. */
  amount: string;
  quantity: number;
}

/** A field that was not found is null. Amounts are decimal text; a refund's are negative. */
export interface ParsedReceipt extends Record<ReceiptField, string | null> {
  category: ExpenseCategory;
  items: ReceiptItem[];
  /** The sum of the discounts, unsigned. A service charge is part of `tip`. */
  discount: string | null;
  /** True when the items add up to a sum that the receipt prints or implies. */
  areItemsReconciled: boolean;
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
