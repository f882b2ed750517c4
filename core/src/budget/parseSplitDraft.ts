import { parseMinorUnits, serializeMinorUnits } from '../foundation/money/exactDecimal';
import { parseAmountInput } from '../foundation/money/parseAmountInput';
import type { ValidationIssue } from '../foundation/validation/ValidationError';
import { sumAmounts } from './amountSums';
import { removeSign, type ExpenseDraft } from './expenseDraft';
import { parseOptionalAmountField } from './parseAmountField';
import type { Split } from './splitAmount';

/** Shares and percentages are read like amounts of this code for "no currency": with two decimals. */
const NO_CURRENCY = 'XXX';
/** Lets three people take 33.3% each. */
const PERCENTAGE_TOLERANCE = 10n;

export interface ParsedSplit {
  data: Pick<Split, 'splitMethod' | 'splitParts' | 'items'>;
  /** What the parts or items lack to reach the total or 100%. Negative when they exceed it. */
  remainder: string;
  issues: ValidationIssue[];
}

/** `total` is the expense's stored amount. */
export function parseSplitDraft(draft: ExpenseDraft, total: string): ParsedSplit {
  const { currency, splitAmong } = draft;
  const splitMethod = splitAmong.length > 1 ? draft.splitMethod : 'equal';
  const unit = splitMethod === 'shares' || splitMethod === 'percentages' ? NO_CURRENCY : currency;
  const field = splitMethod === 'items' ? 'items' : 'splitParts';
  const issues = findParticipantIssues(draft);
  const parseValue = (text: string, valueUnit: string, isUsed: boolean): string => {
    const parsed = parseOptionalAmountField(field, text.replace(/[%％]/, ''), valueUnit);
    issues.push(...(isUsed ? parsed.issues : []));
    return removeSign(parsed.amount) || '0';
  };
  const items = draft.items
    .map(item => ({ ...item, amount: parseValue(item.amount, currency, splitMethod === 'items') }))
    .filter(({ name, amount }) => name.trim() || amount !== '0');
  const splitParts = (splitMethod === 'equal' || splitMethod === 'items' ? [] : splitAmong).map(
    travelerId => ({
      travelerId,
      value: parseValue(getPartText(draft, travelerId), unit, true),
    }),
  );

  const values =
    splitMethod === 'items'
      ? items.map(({ amount }) => amount)
      : splitParts.map(({ value }) => value);
  const sum = sumAmounts(values.map(value => parseMinorUnits(value, unit)));
  const remainder =
    parseMinorUnits(splitMethod === 'percentages' ? '100' : removeSign(total), unit) - sum;
  const isComplete = {
    equal: true,
    amounts: remainder === 0n,
    percentages: remainder >= -PERCENTAGE_TOLERANCE && remainder <= PERCENTAGE_TOLERANCE,
    shares: sum > 0n,
    items: sum > 0n,
  }[splitMethod];
  const texts =
    splitMethod === 'items'
      ? draft.items.map(({ amount }) => amount)
      : splitParts.map(part => getPartText(draft, part.travelerId));
  if (texts.some(text => Number(parseAmountInput(text, unit).amount) < 0)) {
    issues.push({ field, code: 'splitNegative', message: `${field} must not be negative` });
  }
  if (!isComplete) {
    issues.push({
      field,
      code: `splitIncomplete.${splitMethod}`,
      message: `sum (${sum}) of ${field} does not fit splitMethod (${splitMethod})`,
    });
  }
  return {
    data: { splitMethod, splitParts, items },
    remainder: serializeMinorUnits(remainder, unit),
    issues,
  };
}

/** A participant has one share until the user types another number. */
export function getPartText({ splitMethod, splitParts }: ExpenseDraft, travelerId: string): string {
  return (
    splitParts.find(part => part.travelerId === travelerId)?.value ??
    (splitMethod === 'shares' ? '1' : '')
  );
}

function findParticipantIssues({ payerId, splitAmong }: ExpenseDraft): ValidationIssue[] {
  if (payerId !== null && splitAmong.length === 0) {
    const message = `splitAmong must not be empty when payerId (${payerId}) is set`;
    return [{ field: 'splitAmong', code: 'splitEmpty', message }];
  }
  if (payerId === null && splitAmong.length > 0) {
    const message = `payerId must be set when splitAmong has entries (${splitAmong.length})`;
    return [{ field: 'payerId', code: 'payerMissing', message }];
  }
  return [];
}
