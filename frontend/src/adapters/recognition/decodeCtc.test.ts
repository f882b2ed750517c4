import { decodeCtc } from './decodeCtc';

const ALPHABET = ['', 'a', '1', ' '];
const STEPS = {
  _: [1, 0, 0, 0],
  a: [0, 1, 0, 0],
  1: [0.4, 0, 0.6, 0],
  ' ': [0, 0, 0, 1],
  '?': [0.9, 0, 0, 0.1],
};
const decodeSteps = steps =>
  decodeCtc(new Float32Array([...steps].flatMap(step => STEPS[step])), ALPHABET);

test.each([
  ['aaa_a', 'aa'],
  ['a a', 'a a'],
  ['a_a_a?___a_a', 'aaa aa'],
  ['a_a_a?a_a', 'aaaaa'],
  ['___', ''],
])('decodes the steps %j as %j', (steps, expectedText) => {
  expect(decodeSteps(steps).text).toBe(expectedText);
});

test('a line is as certain as its least certain digit', () => {
  expect(decodeSteps('a_a_a_1').confidence).toBeCloseTo(0.6);
});
