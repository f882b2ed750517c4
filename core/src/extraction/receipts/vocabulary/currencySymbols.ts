/**
 * Signs and words that only ever mean money, in lower case without points, by the currencies that
 * share them. The first currency is assumed when nothing else decides.
 */
export const DISTINCT_SYMBOLS: Record<string, string> = {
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
export const WEAK_SYMBOLS: Record<string, string> = {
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

/** ISO codes that are also common words or units on receipts. */
export const WORD_LIKE_CODES =
  'ALL AMD BAM BBD BHD BOB BTN CUP GEL KGS MOP PEN SOS TOP TMT SRD SDG'.split(' ');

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
