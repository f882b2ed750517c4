import Big from 'big.js';
import fc from 'fast-check';
import {
  convertNumberToDecimal,
  divideDecimal,
  multiplyDecimal,
  parseDecimal,
  roundToMinorUnits,
  roundToSignificantDigits,
  serializeDecimal,
  serializeMinorUnits,
} from './exactDecimal';
import { getMinorDigitCount } from './minorUnits';

const PreciseBig = Object.assign(Big(), { DP: 60 });

const decimalArbitrary = fc.oneof(
  fc.stringMatching(/^-?\d{1,15}(\.\d{1,20})?$/),
  // Short values produce many exact halves.
  fc.stringMatching(/^-?\d(\.\d?\d?5)?$/),
);

test('amount × rate ÷ count rounds exactly as big.js does', () => {
  fc.assert(
    fc.property(
      decimalArbitrary,
      decimalArbitrary,
      fc.integer({ min: 1, max: 12 }),
      fc.constantFrom('EUR', 'JPY', 'OMR'),
      (amount, rate, count, currency) => {
        const share = roundToMinorUnits(
          multiplyDecimal(parseDecimal(amount), rate),
          currency,
          count,
        );
        const digitCount = getMinorDigitCount(currency);
        expect(serializeMinorUnits(share, currency)).toBe(
          new PreciseBig(amount).times(rate).div(count).round(digitCount).toFixed(digitCount),
        );
      },
    ),
    { seed: 33, numRuns: 5000 },
  );
});

test('a quotient and its significant digits equal those of big.js', () => {
  fc.assert(
    fc.property(
      decimalArbitrary,
      decimalArbitrary.filter(text => Number(text) !== 0),
      fc.integer({ min: 1, max: 12 }),
      (dividend, divisor, digitCount) => {
        const quotient = divideDecimal(parseDecimal(dividend), parseDecimal(divisor));
        const expected = new Big(dividend).div(divisor);
        expect(serializeDecimal(quotient)).toBe(expected.toFixed());
        expect(serializeDecimal(roundToSignificantDigits(quotient, digitCount))).toBe(
          expected.prec(digitCount).toFixed(),
        );
      },
    ),
    { seed: 34, numRuns: 3000 },
  );
});

test('numbers that print with an exponent divide as in big.js', () => {
  const numberArbitrary = fc.double({ min: 1e-30, max: 1e30, noNaN: true });
  fc.assert(
    fc.property(numberArbitrary, numberArbitrary, (dividend, divisor) => {
      const quotient = divideDecimal(
        convertNumberToDecimal(dividend),
        convertNumberToDecimal(divisor),
      );
      expect(serializeDecimal(quotient)).toBe(new Big(dividend).div(divisor).toFixed());
    }),
    { seed: 35, numRuns: 1000 },
  );
});
