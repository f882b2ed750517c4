import { layOutTextBoxes } from '@stopfolio/dev/testing/layOutTextBoxes';
import { readLines } from './readLines';

const LINES = layOutTextBoxes('Total 9.50\n'.repeat(10)).map(box => box.corners);
const LEGIBLE = { text: 'Total 9.50', confidence: 0.99 };
const createControls = () => ({ signal: { aborted: false }, onProgress: jest.fn() });

test('spreads the lines over the readers and reports progress', async () => {
  const readers = [0, 1].map(() => ({ readLine: jest.fn(async () => LEGIBLE) }));
  const controls = createControls();
  expect(await readLines(readers, LINES, controls)).toHaveLength(10);
  expect(readers.map(reader => reader.readLine.mock.calls.length)).toEqual([5, 5]);
  expect(controls.onProgress).toHaveBeenLastCalledWith(1);
});

test('turns an upside-down page', async () => {
  const readLine = async ([start, end]) =>
    start.x > end.x ? LEGIBLE : { text: 'e1o', confidence: 0.4 };
  const boxes = await readLines([{ readLine }], LINES, createControls());
  expect(boxes.map(box => box.text)).toEqual(Array(10).fill(LEGIBLE.text));
});

test('reads a doubtful number again at a greater width', async () => {
  const readLine = async (_corners, widthScale) =>
    widthScale > 0.8 ? LEGIBLE : { text: '950', confidence: 0.6 };
  const boxes = await readLines([{ readLine }], LINES, createControls());
  expect(boxes.map(box => box.text)).toEqual(Array(10).fill(LEGIBLE.text));
});

test('stops reading when the signal aborts', async () => {
  const controls = createControls();
  controls.onProgress.mockImplementation(() => (controls.signal.aborted = true));
  await expect(readLines([{ readLine: async () => LEGIBLE }], LINES, controls)).rejects.toThrow(
    'aborted',
  );
  expect(controls.onProgress).toHaveBeenCalledTimes(1);
});

test('a picture without lines has no text', async () => {
  expect(await readLines([{ readLine: jest.fn() }], [], createControls())).toEqual([]);
});

test('does not condense a line of double height', async () => {
  const tallLine = LINES[0].map(({ x, y }) => ({ x, y: 400 + 2 * y }));
  const readLine = jest.fn(async () => LEGIBLE);
  await readLines([{ readLine }], [...LINES, tallLine], createControls());
  const getScale = line => readLine.mock.calls.find(([corners]) => corners === line)[1];
  expect(getScale(LINES.at(-1))).toBeLessThan(0.7);
  expect(getScale(tallLine)).toBeGreaterThan(1.4);
});

test('takes further samples when the first are illegible either way up', async () => {
  const readLine = async ([start, end]) =>
    start.x > end.x && start.y > 110 ? LEGIBLE : { text: '', confidence: 0 };
  const boxes = await readLines([{ readLine }], LINES, createControls());
  expect(boxes.filter(box => box.text)).toHaveLength(6);
});
