// Arithmetic that runs once per expense. Native integers are several times faster than big.js,
// which the property tests use as their reference.
import Big from 'big.js';
import { getMinorDigitCount } from './minorUnits';

/** The value `coefficient ÷ 10^scale`. */
export interface ExactDecimal {
  coefficient: bigint;
  scale: number;
}

const powersOfTen: bigint[] = [];

function getPowerOfTen(exponent: number): bigint {
  return (powersOfTen[exponent] ??= BigInt(`1${'0'.repeat(exponent)}`));
}

/** `text` must match `decimalSchema`. */
export function parseDecimal(text: string): ExactDecimal {
  const pointIndex = text.indexOf('.');
  return {
    coefficient: BigInt(text.replace('.', '')),
    scale: pointIndex < 0 ? 0 : text.length - pointIndex - 1,
  };
}

export function multiplyDecimal(value: ExactDecimal, factor: string): ExactDecimal {
  const { coefficient, scale } = parseDecimal(factor);
  return { coefficient: value.coefficient * coefficient, scale: value.scale + scale };
}

/** `value ÷ divisor` in minor units of `currency`, rounded half away from zero. */
export function roundToMinorUnits(value: ExactDecimal, currency: string, divisor = 1): bigint {
  // Half-way cases need only one more digit than the result, so the rest is truncated first.
  const shift = getMinorDigitCount(currency) + 1 - value.scale;
  const tenths =
    shift < 0
      ? value.coefficient / getPowerOfTen(-shift)
      : value.coefficient * getPowerOfTen(shift);
  return (tenths / BigInt(divisor) + (tenths < 0n ? -5n : 5n)) / 10n;
}

export function parseMinorUnits(amount: string, currency: string): bigint {
  return roundToMinorUnits(parseDecimal(amount), currency);
}

export function convertMinorUnits(minorUnits: bigint, currency: string): ExactDecimal {
  return { coefficient: minorUnits, scale: getMinorDigitCount(currency) };
}

/** The stored form of an amount, as `serializeAmount` gives it. */
export function serializeMinorUnits(minorUnits: bigint, currency: string): string {
  const digitCount = getMinorDigitCount(currency);
  return new Big(`${minorUnits}e-${digitCount}`).toFixed(digitCount);
}
