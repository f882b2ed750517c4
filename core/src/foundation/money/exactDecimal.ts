// Totals run this arithmetic once per expense. Native integers are several times faster than
// big.js, which the property tests use as their reference.
import { getMinorDigitCount } from './minorUnits';

/** The value `coefficient ÷ 10^scale`. */
export interface ExactDecimal {
  coefficient: bigint;
  scale: number;
}

/** The most fraction digits that `decimalSchema` stores. */
const QUOTIENT_SCALE = 20;

const powersOfTen: bigint[] = [];

function getPowerOfTen(exponent: number): bigint {
  return (powersOfTen[exponent] ??= BigInt(`1${'0'.repeat(exponent)}`));
}

/** The coefficient of `value ÷ divisor` at `scale`, rounded half away from zero. */
function roundQuotient(value: ExactDecimal, divisor: bigint, scale: number): bigint {
  // Half-way cases need only one more digit than the result, so the rest is truncated first.
  const shift = scale + 1 - value.scale;
  const tenths =
    (shift < 0
      ? value.coefficient / getPowerOfTen(-shift)
      : value.coefficient * getPowerOfTen(shift)) / divisor;
  return (tenths + (tenths < 0n ? -5n : 5n)) / 10n;
}

function getUnsignedDigits(coefficient: bigint): string {
  return String(coefficient).replace('-', '');
}

/** Keeps trailing zeros, so the text has `scale` fraction digits. */
function serializeAtScale({ coefficient, scale }: ExactDecimal): string {
  if (scale <= 0) {
    return String(coefficient * getPowerOfTen(-scale));
  }
  const digits = getUnsignedDigits(coefficient).padStart(scale + 1, '0');
  return `${coefficient < 0n ? '-' : ''}${digits.slice(0, -scale)}.${digits.slice(-scale)}`;
}

/** `text` has digits, an optional sign and point, and no grouping or exponent. */
export function parseDecimal(text: string): ExactDecimal {
  const pointIndex = text.indexOf('.');
  return {
    coefficient: BigInt(text.replace('.', '')),
    scale: pointIndex < 0 ? 0 : text.length - pointIndex - 1,
  };
}

/** The shortest text of `value`, without an exponent. */
export function serializeDecimal(value: ExactDecimal): string {
  const text = serializeAtScale(value);
  return value.scale > 0 ? text.replace(/\.?0+$/, '') : text;
}

/** Takes the digits that the finite `value` prints with, so 0.1 is exactly one tenth. */
export function convertNumberToDecimal(value: number): ExactDecimal {
  const [mantissa = '', exponent = '0'] = String(value).split('e');
  const { coefficient, scale } = parseDecimal(mantissa);
  return { coefficient, scale: scale - Number(exponent) };
}

export function multiplyDecimal(value: ExactDecimal, factor: string): ExactDecimal {
  const { coefficient, scale } = parseDecimal(factor);
  return { coefficient: value.coefficient * coefficient, scale: value.scale + scale };
}

/** Rounds half away from zero to 20 fraction digits. `divisor` must not be zero. */
export function divideDecimal(value: ExactDecimal, divisor: ExactDecimal): ExactDecimal {
  return {
    coefficient: roundQuotient(value, divisor.coefficient, QUOTIENT_SCALE + divisor.scale),
    scale: QUOTIENT_SCALE,
  };
}

/** Rounds half away from zero. */
export function roundToSignificantDigits(value: ExactDecimal, digitCount: number): ExactDecimal {
  const scale = value.scale + digitCount - getUnsignedDigits(value.coefficient).length;
  return { coefficient: roundQuotient(value, 1n, scale), scale };
}

/**
 * `value ÷ divisor` in minor units of `currency`. Rounds half away from zero, so a refund mirrors
 * the expense that it reverses.
 */
export function roundToMinorUnits(
  value: ExactDecimal,
  currency: string,
  divisor: number | bigint = 1,
): bigint {
  return roundQuotient(value, BigInt(divisor), getMinorDigitCount(currency));
}

export function parseMinorUnits(amount: string, currency: string): bigint {
  return roundToMinorUnits(parseDecimal(amount), currency);
}

export function convertMinorUnits(minorUnits: bigint, currency: string): ExactDecimal {
  return { coefficient: minorUnits, scale: getMinorDigitCount(currency) };
}

/** The stored form of an amount: a point, no grouping, and the currency's number of digits. */
export function serializeMinorUnits(minorUnits: bigint, currency: string): string {
  return serializeAtScale(convertMinorUnits(minorUnits, currency));
}

/** Rounds `value` to the stored form of an amount. */
export function serializeAmount(value: ExactDecimal, currency: string): string {
  return serializeMinorUnits(roundToMinorUnits(value, currency), currency);
}
