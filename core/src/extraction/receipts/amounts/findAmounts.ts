import type { ReceiptRow } from '../layout/ReceiptRow';
import { isTotalRole, type AmountRole, type LabelClassifier } from './createLabelClassifier';
import type { NumberToken } from './findNumberTokens';
import { isPriceFormatted, readTokenValue, type NumberFormat } from '../../printed/numberFormat';

export interface Amount extends NumberToken {
  /** Unsigned thousandths. */
  value: number;
  role: AmountRole;
  /** False for a bare integer where prices have a fraction. */
  isPrice: boolean;
  /** Shares its label with other amounts, as in a tax table or an item's price and line total. */
  isTabular: boolean;
  isLastInRow: boolean;
}

/** Labels that often stand before a plain number, such as a card's last digits. */
const NON_MONEY_ROLES: AmountRole[] = ['item', 'count', 'unrelated', 'payment'];
const MAX_PRICE_SUM_RATIO = 2;
/** A row such as `18% = 5.40 (Total 37.50)`. */
const SUGGESTED_TIP_PATTERN = /^\D{0,8}[12]\d ?%/;

/** Turns the numbers of each row into amounts with the role that their labels give them. */
export function findAmounts(
  rows: ReceiptRow[],
  tokens: NumberToken[],
  format: NumberFormat,
  classifyLabel: LabelClassifier,
): Amount[] {
  const amountsByRow = rows.map(row =>
    labelAmounts(
      row,
      tokens.filter(token => token.row === row),
      format,
      classifyLabel,
    ),
  );
  const getUnassignedLabelRole = (row: ReceiptRow | undefined): AmountRole =>
    row && amountsByRow[row.index]?.length === 0 && row.cells.length <= 3 && !/\d{3}/.test(row.text)
      ? classifyLabel(row.text)
      : 'item';
  const amounts = amountsByRow.flat().map(amount => {
    // A label can be printed on the row above its amount.
    const hasLabel = amount.role !== 'item' || /\p{L}{4}|\d.*[\t:].*\d/u.test(amount.row.text);
    return hasLabel || amount.isTabular
      ? amount
      : { ...amount, role: getUnassignedLabelRole(rows[amount.row.index - 1]) };
  });
  return restoreLostSeparators(excludeSuggestedTips(amounts), format);
}

/** Tips at several rates are suggestions, and so is a total under each of them. */
function excludeSuggestedTips(amounts: Amount[]): Amount[] {
  const tips = amounts.filter(({ role, row }) => role === 'tip' && row.text.includes('%'));
  const totals = amounts.filter(
    ({ role, row }) => isTotalRole(role) && tips.some(tip => tip.row.index === row.index - 1),
  );
  const isSuggestion = new Set(totals.map(({ value }) => value)).size > 1;
  return amounts.map(amount =>
    isSuggestion && (tips.includes(amount) || totals.includes(amount))
      ? { ...amount, role: 'unrelated' }
      : amount,
  );
}

function labelAmounts(
  row: ReceiptRow,
  rowTokens: NumberToken[],
  format: NumberFormat,
  classifyLabel: LabelClassifier,
): Amount[] {
  const priceTokens = rowTokens.filter(
    (token, index) =>
      isPriceFormatted(token, format) &&
      // A bare integer counts only as the last number of its row.
      (/\D/.test(token.text) || token.currencyMark?.isDistinct || index === rowTokens.length - 1),
  );
  const tokens = priceTokens.length > 0 ? priceTokens : rowTokens.slice(-1);
  const labels = tokens.map((token, index) =>
    row.text.slice(tokens[index - 1]?.end ?? 0, token.start),
  );
  const isUnlabeled = (index: number): boolean =>
    index > 0 && index < tokens.length && !/\p{L}{4}|[\u3040-\ud7af]{2}/u.test(labels[index] ?? '');
  let role: AmountRole = 'item';
  return tokens.flatMap((token, index) => {
    const ownRole = classifyNearestLabel(labels[index] ?? '', classifyLabel);
    role = ownRole === 'item' && isUnlabeled(index) ? role : ownRole;
    // Right-to-left scripts put the label after the amount.
    if (index === 0 && !/\p{L}{4}/u.test(labels[0] ?? '') && role === 'item') {
      role = classifyLabel(row.text.slice(token.end, tokens[1]?.start));
    }
    if (index > 0 && role === 'total' && SUGGESTED_TIP_PATTERN.test(row.text)) {
      role = 'unrelated';
    }
    // Beside an item, `2 150.00` is a quantity and a price.
    const text = role === 'item' ? token.text.replace(/^\d+ (?=\d+\.)/, '') : token.text;
    const value = readTokenValue(text, format);
    const amount = {
      ...token,
      role,
      isPrice: priceTokens.length > 0,
      isTabular: isUnlabeled(index) || isUnlabeled(index + 1),
      isLastInRow: index === tokens.length - 1,
    };
    return value === null ? [] : [{ ...amount, value }];
  });
}

/** In `Items 4   Total`, the words before the count describe the count. */
function classifyNearestLabel(label: string, classifyLabel: LabelClassifier): AmountRole {
  const role = classifyLabel(label);
  if (role !== 'count' && role !== 'unrelated') {
    return role;
  }
  const nearestLabel = label
    .split(/\d+|\t/)
    .reverse()
    .find(part => /\p{L}{3}|[\u3040-\ud7af]/u.test(part));
  const nearestRole = classifyLabel(nearestLabel ?? '');
  return nearestRole === 'item' ? role : nearestRole;
}

/**
 * A faint separator is often missed. `975` is 9.75 when the receipt also prints 9.75, or when it is
 * labeled as money and 975 is out of all proportion to the prices.
 */
function restoreLostSeparators(amounts: Amount[], format: NumberFormat): Amount[] {
  const prices = amounts.filter(({ text }) => /[.,]/.test(text)).map(amount => amount.value);
  const priceSum = prices.reduce((sum, price) => sum + price, 0);
  return amounts.map(amount => {
    const value = amount.value / 10 ** format.fractionDigitCount;
    const isOutOfProportion =
      !NON_MONEY_ROLES.includes(amount.role) &&
      amount.value > MAX_PRICE_SUM_RATIO * priceSum &&
      !amounts.some(({ role, text }) => role === 'item' && text === amount.text);
    const hasLostSeparator =
      format.fractionDigitCount > 0 &&
      /^\d{3,6}$/.test(amount.text) &&
      !prices.includes(amount.value) &&
      (prices.includes(value) ||
        (isOutOfProportion && !format.hasWholePrices && value <= MAX_PRICE_SUM_RATIO * priceSum));
    return hasLostSeparator ? { ...amount, value, isPrice: true } : amount;
  });
}
