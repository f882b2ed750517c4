import { readPassport } from './readPassport';

// The specimen of ICAO Doc 9303, with a real country's code.
const NAME_LINE = 'P<SWEERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<';
const DATA_LINE = 'L898902C36SWE7408122F1204159ZE184226B<<<<<10';

test.each([
  ['clean lines', [NAME_LINE, DATA_LINE]],
  [
    'misread lines',
    ['PASSPORT', 'P<SWEERIKSS0N«ANNA<MARIA<<<K<<', 'L898902C36 SWE 74O8122 F12O4159ZE'],
  ],
])('reads %s', (_name, lines) => {
  expect(readPassport(lines, '2027-01-01')).toEqual({
    holder: 'Anna Maria Eriksson',
    number: 'L898902C3',
    nationality: 'SE',
    birthDate: '1974-08-12',
    expiresOn: '2012-04-15',
  });
});

test.each([2, 14, 22])('reads nothing when the digit at index %i is wrong', index => {
  const line = `${DATA_LINE.slice(0, index)}1${DATA_LINE.slice(index + 1)}`;
  expect(readPassport([NAME_LINE, line], '2027-01-01')).toBeNull();
});
