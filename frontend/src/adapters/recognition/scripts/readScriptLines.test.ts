import { layOutTextBoxes } from '@stopfolio/dev/testing/layOutTextBoxes';
import { combineReadings } from './combineReadings';
import { readScriptLines } from './readScriptLines';
import { findScriptModel } from './scriptModels';

test.each([
  ['dropped kana', 'JP', ['本町店', 0.9], ['みどり本町店', 0.8], 'みどり本町店'],
  ['a misread number', 'JP', ['電话06-6712', 0.95], ['お電話06-5712', 0.85], 'お電話06-6712'],
  ['a date with an added letter', 'JP', ['2027年6月', 0.99], ['2Z027年6月', 0.9], '2027年6月'],
  ['a price read as letters', 'JP', ['¥9.402', 0.6], ['はるいる', 0.5], '¥9.402'],
  ['a doubtful second reading', 'KR', ['Cafe', 0.7], ['를 뭘', 0.2], 'Cafe'],
  ['a line without a first reading', 'TH', ['', 0], ['ยอดรวม', 0.8], 'ยอดรวม'],
  ['a Latin name in Thai', 'TH', ['n Garden', 0.6], ['ร้าน ๒องอ๑ท', 0.8], 'ร้าน Garden'],
  ['Greek capitals', 'GR', ['EYNONO 9,75', 0.95], ['ΣΥΝΩΛΠ 9,76', 0.3], 'ΣΥΝΩΛΟ 9,75'],
  ['Latin capitals in Greece', 'GR', ['BEEF BURGER', 0.99], ['ΒΕΡΕ ΒΙΚΟΕΝ', 0.7], 'BEEF BURGER'],
  ['Cyrillic capitals', 'BG', ['MAFA3NH', 0.9], ['МАГАЗИН', 0.6], 'МАГАЗИН'],
  [
    'Vietnamese accents',
    'VN',
    ['Tong cong 45.000', 0.9],
    ['Tổng cộng 46.000', 0.9],
    'Tổng cộng 45.000',
  ],
  ['a right-to-left line', 'IL', ['12.50 17', 0.9], ['מעמ 17 12.60', 0.8], 'מעמ 17 12.50'],
])('combines the readings of %s', (_name, countryCode, base, native, expectedText) => {
  const [first, second] = [base, native].map(([text, confidence]) => ({ text, confidence }));
  expect(combineReadings(first, second, findScriptModel(countryCode)).text).toBe(expectedText);
});

const [label, price, word] = layOutTextBoxes('xx    7,600\nVISA');
const BOXES = [
  { ...label, text: '', confidence: 0 },
  { ...price, confidence: 0.99 },
  { ...word, confidence: 0.99 },
];
const readKorean = readScriptLine =>
  readScriptLines([{ readScriptLine }], BOXES, findScriptModel('KR'), { aborted: false });

test('reads only the garbled lines again', async () => {
  const readScriptLine = jest.fn(async () => ({ text: '합계', confidence: 0.9 }));
  expect((await readKorean(readScriptLine)).map(box => box.text)).toEqual([
    '합계',
    '7,600',
    'VISA',
  ]);
  expect(readScriptLine).toHaveBeenCalledTimes(1);
});

test('a page with no confident line in the script stays as it was', async () => {
  expect(await readKorean(async () => ({ text: '를뭘', confidence: 0.55 }))).toEqual(BOXES);
});
