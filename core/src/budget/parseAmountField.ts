import { MAX_NUMBER_TEXT_LENGTH, parseAmountInput } from '../foundation/money/parseAmountInput';
import type { ValidationIssue } from '../foundation/validation/ValidationError';

export interface ParsedAmountField {
  amount: string | null;
  issues: ValidationIssue[];
}

/** Parses a form field that must hold a non-zero amount. */
export function parseAmountField(field: string, text: string, currency: string): ParsedAmountField {
  const { amount, errorCode } = parseAmountInput(text, currency);
  if (amount !== undefined && Number(amount) !== 0) {
    return { amount, issues: [] };
  }
  const issue: ValidationIssue = {
    field,
    code: errorCode ?? 'amountZero',
    message: `${field} (${text.slice(0, MAX_NUMBER_TEXT_LENGTH)}) must be a non-zero amount of currency (${currency})`,
    values: { currency },
  };
  return { amount: null, issues: [issue] };
}

/** A blank or zero field gives a null amount and no issue. */
export function parseOptionalAmountField(
  field: string,
  text: string,
  currency: string,
): ParsedAmountField {
  const { amount, issues } = parseAmountField(field, text, currency);
  return {
    amount,
    issues: issues.filter(({ code }) => code !== 'required' && code !== 'amountZero'),
  };
}
