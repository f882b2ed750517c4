import Big from 'big.js';
import fc from 'fast-check';
import {
  multiplyDecimal,
  parseDecimal,
  roundToMinorUnits,
  serializeMinorUnits,
} from './exactDecimal';
import { serializeAmount } from './minorUnits';

const PreciseBig = Object.assign(Big(), { DP: 60 });

test('amount × rate ÷ count rounds exactly as big.js does', () => {
  const decimalArbitrary = fc.oneof(
    fc.stringMatching(/^-?\d{1,15}(\.\d{1,20})?$/),
    // Short values produce many exact halves.
    fc.stringMatching(/^-?\d(\.\d?\d?5)?$/),
  );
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
        expect(serializeMinorUnits(share, currency)).toBe(
          serializeAmount(new PreciseBig(amount).times(rate).div(count), currency),
        );
      },
    ),
    { seed: 33, numRuns: 5000 },
  );
});
