import { listDistinctSymbols } from '../../../foundation/money/currencySymbols';

/** Folded text has no letter case, so other codes would match words and airports: TRY, MAD. */
const TOKENIZED_CURRENCIES =
  'EUR USD GBP CHF SEK NOK DKK PLN CZK HUF AUD CAD NZD BRL MXN INR JPY THB'.split(' ');
/** "KC 921" is a flight number. */
const AMBIGUOUS_SYMBOLS = ['kc'];

function buildMarkSource(mark: string): string {
  return mark.replace(/^(?=[a-z])|(?<=[a-z])$/g, '\\b').replace('$', '[$]');
}

const MARKS = TOKENIZED_CURRENCIES.flatMap(code => [
  code.toLowerCase(),
  ...listDistinctSymbols(code),
]).filter(mark => !AMBIGUOUS_SYMBOLS.includes(mark));
const CURRENCY = `(?:${[...new Set(MARKS)].map(buildMarkSource).join('|')})`;
const AMOUNT = String.raw`\d{1,9}(?:[.,]\d{2,3}){0,4}`;

/** An amount with its currency mark in folded text. It has no groups. */
export const MONEY_PATTERN = new RegExp(
  String.raw`${CURRENCY}\.? ?${AMOUNT}|\b(?<!:)${AMOUNT} ?${CURRENCY}(?! ?\d)`,
  'g',
);
