import { removeSign, type ExpenseDraft } from '@stopfolio/core/budget/expenseDraft';
import {
  RECEIPT_FIELDS,
  type ParsedReceipt,
  type ReceiptField,
} from '@stopfolio/core/extraction/receipts/ParsedReceipt';
import type { TextCorners } from '@stopfolio/core/foundation/adapters/TextRecognizer';

/** A region of the image: the source of `field`, or an `amount` that can become the total. */
export interface ReceiptMark {
  corners: TextCorners;
  field?: ReceiptField;
  isUnchecked?: boolean;
  amount?: string;
}

/** The uncertain fields that the user has not changed. */
export function listUncheckedFields(
  receipt: ParsedReceipt | null,
  initialValues: ExpenseDraft,
  values: ExpenseDraft,
): ReceiptField[] {
  return (receipt?.total ? receipt.uncertainFields : []).filter(field => {
    const name = field === 'total' ? 'amount' : field;
    return values[name] === initialValues[name];
  });
}

/** The total's mark follows `currentAmount`. Amounts come last, so they are above the sources. */
export function listReceiptMarks(
  receipt: ParsedReceipt | null,
  currentAmount: string,
  uncheckedFields: ReceiptField[],
): ReceiptMark[] {
  if (!receipt) {
    return [];
  }
  const isCurrent = (value: string | null): boolean => removeSign(value) === currentAmount;
  const sources = isCurrent(receipt.total)
    ? receipt.sources
    : { ...receipt.sources, total: receipt.amounts.find(({ value }) => isCurrent(value))?.corners };
  return [
    ...RECEIPT_FIELDS.flatMap(field => {
      const corners = sources[field];
      return corners ? [{ corners, field, isUnchecked: uncheckedFields.includes(field) }] : [];
    }),
    ...receipt.amounts.map(({ value, corners }) => ({ corners, amount: value })),
  ];
}
