/** Entry n lists the currencies of which about 10^(n + 1) units buy one US dollar. */
const CURRENCIES_BY_MAGNITUDE = [
  'AED BOB BRL BWP CNY CUP CZK DKK ERN GHS GTQ HKD HNL ILS LSL LYD MAD MDL MOP MVR MXN MYR NAD NOK PEN PGK PLN QAR RON SAR SBD SCR SEK SLE STN SZL TJS TMT TTD ZAR ZMW ZWG',
  'AFN ALL BDT BTN CVE DJF DOP DZD EGP ETB GMD GYD HTG INR ISK JMD JPY KES KGS LKR LRD MKD MRU MUR MZN NIO NPR PHP PKR RSD RUB SRD THB TRY TWD UAH UYU VES VUV XPF YER',
  'AMD AOA ARS BIF CDF CLP CRC HUF IQD KMF KPW KRW KZT MMK MWK NGN RWF SDG SOS SYP TZS XAF XOF',
  'COP GNF IDR KHR LAK MGA MNT PYG SSP UGX UZS VND',
  'IRR LBP',
];

/**
 * The power of ten nearest to the units of `quoteCurrency` per unit of `baseCurrency`. It only
 * orients and disambiguates a typed rate; no amount is ever converted with it.
 */
export function estimateRateExponent(baseCurrency: string, quoteCurrency: string): number {
  return getMagnitude(quoteCurrency) - getMagnitude(baseCurrency);
}

function getMagnitude(currency: string): number {
  return CURRENCIES_BY_MAGNITUDE.findIndex(currencies => currencies.includes(currency)) + 1;
}
