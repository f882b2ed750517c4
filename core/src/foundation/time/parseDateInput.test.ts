import { isMonthFirstLocale, parseDateInput } from './parseDateInput';

test.each([
  ['2027-06-01', 'en-GB', '2027-06-01'],
  ['２０２７/６/１', 'ja-JP', '2027-06-01'],
  ['1/6/27', 'en-GB', '2027-06-01'],
  ['1/6/27', 'en-US', '2027-01-06'],
  ['25/6', 'en-US', '2027-06-25'],
  ['Tue, June 1st, 2027', 'en-GB', '2027-06-01'],
  ['1. Juni', 'de-DE', '2027-06-01'],
  ['3 Sept 2027', 'en-GB', '2027-09-03'],
  ['3 jan', 'en-GB', '2028-01-03'],
  ['31 June', 'en-GB', undefined],
  ['1 June 202', 'en-GB', undefined],
  ['June 2027', 'en-GB', undefined],
  ['soon', 'en-GB', undefined],
  ['', 'en-GB', undefined],
])('%j in %s is %s', (text, locale, expectedDate) => {
  const context = { earliestDate: '2027-05-20', isMonthFirst: isMonthFirstLocale(locale) };
  expect(parseDateInput(text, context)).toBe(expectedDate);
});
