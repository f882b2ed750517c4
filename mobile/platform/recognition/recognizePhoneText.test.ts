import { NativeModules } from 'react-native';
import { phoneTextRecognizer } from './phoneTextRecognizer';

const mockVision = { default: null };
jest.mock('../specs/NativeVisionText', () => Object.assign(mockVision, { __esModule: true }));
const mockRecognizeText = jest.fn();
NativeModules.TextRecognition = { recognize: mockRecognizeText };

const CORNERS = [
  { x: 10, y: 20 },
  { x: 110, y: 20 },
  { x: 110, y: 50 },
  { x: 10, y: 50 },
];
const FILE_URL = 'file:///media/receipt';
const recognizeText = (countryCode, fileUrl = FILE_URL) =>
  phoneTextRecognizer.recognizeText({
    files: { getFileUri: async () => fileUrl },
    fileId: 'receipt',
    countryCode,
  });

beforeEach(() => {
  mockVision.default = null;
  mockRecognizeText.mockReset().mockResolvedValue({ blocks: [] });
});

test('converts lines, using the frame when there are no corner points', async () => {
  const lines = [
    { text: 'Total', cornerPoints: CORNERS },
    { text: '9.50', frame: { left: 10, top: 20, width: 100, height: 30 } },
    { text: 'no position' },
  ];
  mockRecognizeText.mockResolvedValue({ blocks: [{ lines }] });
  expect(await recognizeText('GB')).toEqual([
    { text: 'Total', corners: CORNERS },
    { text: '9.50', corners: CORNERS },
  ]);
});

test.each([
  ['JP', 'Japanese'],
  ['TW', 'Chinese'],
  ['KR', 'Korean'],
  ['IN', 'Devanagari'],
  ['PT', 'Latin'],
  [null, 'Latin'],
])('Android in %s uses the %s model', async (countryCode, expectedScript) => {
  await recognizeText(countryCode);
  expect(mockRecognizeText).toHaveBeenCalledWith(FILE_URL, expectedScript);
});

test.each([
  ['TH', ['th-TH', 'en-US']],
  ['VN', ['vi', 'en-US']],
  ['HK', ['zh-Hant', 'en-US']],
  ['PT', []],
])('iOS in %s asks Vision for %j and never calls ML Kit', async (countryCode, expectedTags) => {
  const result = { blocks: [{ lines: [{ text: 'Total', cornerPoints: CORNERS }] }] };
  mockVision.default = { recognizeText: jest.fn().mockResolvedValue(result) };
  expect(await recognizeText(countryCode)).toEqual([{ text: 'Total', corners: CORNERS }]);
  expect(mockVision.default.recognizeText).toHaveBeenCalledWith(FILE_URL, expectedTags);
  expect(mockRecognizeText).not.toHaveBeenCalled();
});

test('rejects when the engine fails or the file is missing', async () => {
  mockRecognizeText.mockRejectedValue(new Error('Text recognition failed'));
  await expect(recognizeText('GB')).rejects.toThrow('Text recognition failed');
  await expect(recognizeText('GB', null)).rejects.toThrow('fileId (receipt)');
});
