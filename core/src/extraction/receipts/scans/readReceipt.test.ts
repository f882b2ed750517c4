import { layOutTextBoxes } from '../../../../../dev/testing/layOutTextBoxes';
import { readReceipt } from './readReceipt';

const STOPS = [
  { countryCode: 'KR', arrive: '2027-06-01', depart: '2027-06-05' },
  { countryCode: 'JP', arrive: '2027-06-05', depart: '2027-06-10' },
];
const KOREAN_TOTAL = '바다횟집\n합계    76,000\n카드    76,000';
const GARBLED_TOTAL = 'o l    76,000\nH    76,000';

/** Scans in Tokyo. `texts` holds what is read in each country's script. */
async function readInTokyo(texts, today = '2027-06-08') {
  const recognizeText = jest.fn(async countryCode => layOutTextBoxes(texts[countryCode]));
  const tripDates = { startDate: '2027-06-01', endDate: '2027-06-10' };
  const context = { countryCode: 'JP', stops: STOPS, tripDates, today };
  const { receipt } = await readReceipt(recognizeText, context);
  return { receipt, requestedCountries: recognizeText.mock.calls.flat() };
}

test.each([
  ['the day of the flight', '2027-06-05 09:10'],
  ['an earlier stop', '2027-06-02 09:10'],
  ['no legible date', ''],
])('a Korean receipt with %s is read in Korean', async (_name, date) => {
  const { receipt } = await readInTokyo({
    JP: `${GARBLED_TOTAL}\n${date}`,
    KR: `${KOREAN_TOTAL}\n${date}`,
  });
  expect(receipt).toMatchObject({ total: '76000', currency: 'KRW', merchant: '바다횟집' });
  expect(receipt.uncertainFields).not.toContain('currency');
});

test('on a travel day, a receipt with no evidence of its country has its currency highlighted', async () => {
  const text = `${GARBLED_TOTAL}\n2027-06-05 09:10`;
  const { receipt } = await readInTokyo({ JP: text, KR: text }, '2027-06-05');
  expect(receipt.uncertainFields).toContain('currency');
});

test('a receipt that shows its country is read once, also on a travel day', async () => {
  const { receipt, requestedCountries } = await readInTokyo({
    JP: '領収書\n2027-06-05 19:10\n合計    ¥1,200',
  });
  expect(requestedCountries).toEqual(['JP']);
  expect(receipt.currency).toBe('JPY');
  expect(receipt.uncertainFields).not.toContain('currency');
});
