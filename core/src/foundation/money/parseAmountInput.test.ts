import fc from 'fast-check';
import { decimalSchema } from '../../records/fieldSchemas';
import { parseAmountInput } from './parseAmountInput';

describe('parseAmountInput', () => {
  it.each([
    ['47,90', '47.90'],
    ['2.315,60', '2315.60'],
    ['2,315.60', '2315.60'],
  ])('reads %s as EUR %s', (text, amount) => {
    expect(parseAmountInput(text, 'EUR')).toEqual({ amount });
  });

  it.each(['7.255', '7,255'])('reads %s as three decimals of OMR', text => {
    expect(parseAmountInput(text, 'OMR')).toEqual({ amount: '7.255' });
  });

  it.each([
    ['90', 'EUR', '90.00'],
    [' 12,5\r\n', 'EUR', '12.50'],
    [',5', 'EUR', '0.50'],
    ['12.', 'EUR', '12.00'],
    ['1,000', 'USD', '1000.00'],
    ['2.500.000', 'VND', '2500000'],
    ['1000.00', 'JPY', '1000'],
    ['1\u202f234,56\u00a0€', 'EUR', '1234.56'],
    ['CHF 1’234.50', 'CHF', '1234.50'],
    ['Fr. 12.–', 'CHF', '12.00'],
    ['1.299,-', 'NOK', '1299.00'],
    ['₹1,23,456.78', 'INR', '123456.78'],
    ['Rs.500', 'INR', '500.00'],
    ['$.50', 'USD', '0.50'],
    ['R$ 45,00', 'BRL', '45.00'],
    ['385 Kč', 'CZK', '385.00'],
    ['12 euro', 'EUR', '12.00'],
    ['500 baht', 'THB', '500.00'],
    ['EC$20', 'XCD', '20.00'],
    ['C$20', 'NIO', '20.00'],
    ['CN¥20', 'CNY', '20.00'],
    ['£20', 'FKP', '20.00'],
    ['₵20', 'GHS', '20.00'],
    ['500 Fr', 'XOF', '500'],
    ['12 eur', 'EUR', '12.00'],
    ['１，２００円', 'JPY', '1200'],
    ['\u200f١٢٫٥٠', 'AED', '12.50'],
    ['๑๒๐', 'THB', '120.00'],
    ['−€40', 'EUR', '-40.00'],
    ['€ -40', 'EUR', '-40.00'],
    ['-0', 'EUR', '0.00'],
    ['12€50', 'EUR', '12.50'],
    ['12 euros', 'EUR', '12.00'],
    ['12,--', 'EUR', '12.00'],
    ['125:-', 'SEK', '125.00'],
    ['Rs. 500/-', 'INR', '500.00'],
    ['S/ 25.00', 'PEN', '25.00'],
    ['S/.25', 'PEN', '25.00'],
    ['RMB 100', 'CNY', '100.00'],
    ['50.000 VNĐ', 'VND', '50000'],
  ])('reads %j in %s as %s', (text, currency, amount) => {
    expect(parseAmountInput(text, currency)).toEqual({ amount });
  });

  it.each([
    ['  ', 'EUR', 'required'],
    ['.', 'EUR', 'amountInvalid'],
    ['twelve', 'EUR', 'amountInvalid'],
    ['1e5', 'EUR', 'amountInvalid'],
    ['50k', 'VND', 'amountInvalid'],
    ['5k€', 'EUR', 'amountInvalid'],
    ['1.2.3', 'EUR', 'amountInvalid'],
    ['12 50', 'EUR', 'amountInvalid'],
    ['12+3', 'EUR', 'amountInvalid'],
    ['40-', 'EUR', 'amountInvalid'],
    ['0.125', 'EUR', 'amountTooPrecise'],
    ['333.33', 'JPY', 'amountTooPrecise'],
    ['1000000000000', 'EUR', 'amountTooLarge'],
    ['USD 20', 'EUR', 'amountCurrencyMismatch'],
    ['$20', 'EUR', 'amountCurrencyMismatch'],
    ['385 Kč', 'EUR', 'amountCurrencyMismatch'],
    ['US$20', 'CAD', 'amountCurrencyMismatch'],
    ['₺20', 'EUR', 'amountCurrencyMismatch'],
    ['20 €', 'CZK', 'amountCurrencyMismatch'],
  ])('refuses %j in %s with %s', (text, currency, errorCode) => {
    expect(parseAmountInput(text, currency)).toEqual({ errorCode });
  });

  it('gives the same result when commas and points are exchanged', () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^[\d.,]{1,12}$/),
        fc.constantFrom('EUR', 'JPY', 'OMR'),
        (text, currency) => {
          const exchangedText = text.replace(/[.,]/g, mark => (mark === '.' ? ',' : '.'));
          expect(parseAmountInput(exchangedText, currency)).toEqual(
            parseAmountInput(text, currency),
          );
        },
      ),
      { seed: 30, numRuns: 1000 },
    );
  });

  it('returns a storable amount or an error code for any text', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[-\d., €'k]{1,20}$/)),
        text => {
          const { amount, errorCode } = parseAmountInput(text, 'EUR');
          expect(decimalSchema.safeParse(amount).success).toBe(errorCode === undefined);
        },
      ),
      { seed: 31, numRuns: 1000 },
    );
  });
});
