import { CURRENCIES } from '../regions/regions';

/** What a currency sign, word or ISO code stands for. */
export interface MarkMeaning {
  currencies: string[];
  /** False when the text may mean something other than money. */
  isDistinct: boolean;
}

/**
 * Signs and words that only ever mean money, in lower case without points, by the currencies that
 * share them. The first currency is assumed when nothing else decides.
 */
const DISTINCT_SYMBOLS: Record<string, string> = {
  'USD CAD AUD NZD HKD TWD SGD MXN ARS CLP COP UYU MOP BND FJD DOP JMD BRL': '$',
  'JPY CNY': '¥',
  'CNY TWD HKD MOP': '元',
  'GBP EGP GIP': '£',
  'SEK NOK DKK ISK': 'kr',
  'INR LKR NPR PKR MUR': 'rs रु रू',
  'SAR QAR OMR': 'ريال',
  'AED MAD': 'درهم dhs',
  'RON MDL': 'lei',
  EUR: '€ euro euros ευρω ευρώ eypω',
  USD: 'us$',
  CAD: 'ca$ c$',
  AUD: 'au$ a$',
  NZD: 'nz$',
  HKD: 'hk$ 港币 港幣',
  TWD: 'nt$ ntd',
  SGD: 's$ sg$',
  MXN: 'mx$',
  BRL: 'r$',
  JPY: '円',
  CNY: 'rmb 人民币',
  KRW: '₩ 원',
  THB: '฿ บาท baht',
  VND: '₫ đ vnđ',
  IDR: 'rp',
  MYR: 'rm ringgit',
  PHP: '₱',
  INR: '₹',
  KHR: '៛',
  LAK: '₭',
  MNT: '₮',
  KZT: '₸',
  GEL: '₾',
  AMD: '֏',
  AZN: '₼',
  ILS: '₪ nis שח',
  TRY: '₺',
  RUB: '₽ руб',
  UAH: '₴ грн',
  CZK: 'kč kc',
  PLN: 'zł',
  HRK: 'hrk kn',
  BGN: 'bgn лв',
  RSD: 'дин',
  CHF: 'sfr',
  NGN: '₦',
  KES: 'ksh',
  CRC: '₡',
  PYG: '₲',
  PEN: 's/',
  SAR: 'رس',
  AED: 'دإ',
  QAR: 'رق',
  OMR: 'رع',
  KWD: 'دك',
  BHD: 'دب',
  JOD: 'دأ',
  TND: 'دت',
  MAD: 'دم',
  EGP: 'جم جنيه',
};

/** Marks that also occur as words, units or tax codes, and letters that engines read for a sign. */
const WEAK_SYMBOLS: Record<string, string> = {
  EUR: 'e',
  GBP: 'f',
  CHF: 'fr',
  HUF: 'ft',
  PLN: 'zl',
  TRY: 'tl',
  ZAR: 'r',
  EGP: 'le',
  KWD: 'kd',
  JOD: 'jd',
  MAD: 'dh',
  TND: 'dt',
};

/** Further users of the marks above. A mark is valid for them, but is no evidence of them. */
const SECONDARY_SYMBOLS: Record<string, string> = {
  'FKP LBP SDG SHP SSP SYP': '£',
  'BIF CDF DJF GNF KMF RWF XAF XOF XPF': 'fr f',
  'BRL LSL NAD RUB SZL': 'r',
  JPY: '元',
  KPW: '₩ 원',
  NIO: 'c$',
  SCR: 'rs',
};

/** ISO codes that are also common words or units on receipts. */
const WORD_LIKE_CODES = 'ALL AMD BAM BBD BHD BOB BTN CUP GEL KGS MOP PEN SOS TOP TMT SRD SDG'.split(
  ' ',
);

/** Currencies with minor units in which prices are often printed without them. */
export const WHOLE_UNIT_CURRENCIES =
  'ALL AMD ARS COP CRC CZK HUF IDR INR IRR KHR KZT LAK LBP LKR MMK MNT NPR PKR RSD RUB THB TWD TZS UZS'.split(
    ' ',
  );

/** The currency of receipts dated before a country adopted its present one. */
export const FORMER_CURRENCIES: Record<string, { currency: string; replacedOn: string }> = {
  BG: { currency: 'BGN', replacedOn: '2026-01-01' },
  HR: { currency: 'HRK', replacedOn: '2023-01-01' },
};

function indexSymbols(
  table: Record<string, string>,
  isDistinct: boolean,
): Map<string, MarkMeaning> {
  return new Map(
    Object.entries(table).flatMap(([codes, symbols]) =>
      symbols
        .split(' ')
        .map(symbol => [symbol, { currencies: codes.split(' '), isDistinct }] as const),
    ),
  );
}

const SYMBOL_MEANINGS = new Map([
  ...indexSymbols(WEAK_SYMBOLS, false),
  ...indexSymbols(DISTINCT_SYMBOLS, true),
]);
const SECONDARY_MEANINGS = indexSymbols(SECONDARY_SYMBOLS, false);
const CURRENCY_CODES = new Set(CURRENCIES.map(currency => currency.code));

/** `mark` is a sign, word or ISO code in any letter case. */
export function findMarkMeaning(mark: string): MarkMeaning | undefined {
  const code = mark.toUpperCase();
  if (CURRENCY_CODES.has(code)) {
    const isDistinct = (mark === code || code === 'EUR') && !WORD_LIKE_CODES.includes(code);
    return { currencies: [code], isDistinct };
  }
  return SYMBOL_MEANINGS.get(mark.toLowerCase().replace(/[."]/, ''));
}

/** The lower-case signs and words of `currency` that only ever mean money. */
export function listDistinctSymbols(currency: string): string[] {
  return [...SYMBOL_MEANINGS]
    .filter(([, { currencies, isDistinct }]) => isDistinct && currencies.includes(currency))
    .map(([symbol]) => symbol);
}

/** The dollar sign can stand for any currency that has no sign of its own. */
export function canDenoteCurrency(mark: string, currency: string): boolean {
  const meanings = [findMarkMeaning(mark), SECONDARY_MEANINGS.get(mark.toLowerCase())];
  return (
    meanings.some(meaning => meaning?.currencies.includes(currency)) ||
    (mark === '$' && !listDistinctSymbols(currency).some(symbol => /^\p{Sc}$/u.test(symbol)))
  );
}
