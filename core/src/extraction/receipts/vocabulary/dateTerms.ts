import type { TermTable } from './TermMatcher';

/** `purchase` labels the date of the sale; `other` labels a deadline, an offer or an arrival. */
export const DATE_LABELS: TermTable<'purchase' | 'other'> = {
  purchase: `date, dated!, dt, datum, dat, fecha, data, dato, tarih, tarikh, tanggal, tgl, ngày, kuupäev, paid, issued,
    ημερομηνία, дата, تاريخ, תאריך, दिनांक, วันที่, 日期, 日時, 日付, 일시, 일자`,
  other: `valid, expire, expiry, exp, until, till!, before, return by, due date, since, starting, effective, arrival, entry,
    check in!, gültig, bis, einfahrt, anreise, valable, jusqu, válido, hasta, caduca, vence, scadenza, entro!, geldig,
    ważny, giltig, öppet köp, 期限, 有效, 有効, 到期, まで, 유효, 까지, หมดอายุ`,
};

export const MONTH_FIRST_COUNTRIES = [
  'US',
  'PH',
  'PR',
  'GU',
  'VI',
  'AS',
  'MP',
  'FM',
  'MH',
  'PW',
  'BZ',
  'CA',
];
export const YEAR_FIRST_COUNTRIES = ['JP', 'CN', 'TW', 'KR', 'MN', 'HU', 'LT', 'SE'];

/** Gregorian year = year of the era + offset. */
export const ERA_OFFSETS = { buddhist: -543, minguo: 1911, heisei: 1988, reiwa: 2018 };
