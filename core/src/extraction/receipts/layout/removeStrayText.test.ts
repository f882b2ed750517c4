import { layOutTextBoxes } from '../../../../../dev/testing/layOutTextBoxes';
import { removeStrayText } from './removeStrayText';

const RECEIPT = layOutTextBoxes(`Corner Cafe\n${'Tea        2.00\n'.repeat(10)}`);

test.each([
  ['beside it', ({ x, y }) => ({ x: x + 400, y: y + 60 })],
  ['above it, at an angle', ({ x, y }) => ({ x, y: y - 300 + 0.4 * x })],
])('leaves out a menu that lies %s', (_name, movePoint) => {
  const menu = layOutTextBoxes('Daily Specials', movePoint);
  expect(removeStrayText([...menu, ...RECEIPT])).toEqual(RECEIPT);
});

test("keeps a ticket's only amount, far to the right", () => {
  const ticket = layOutTextBoxes(`${'Zone A\n'.repeat(14)}Total               4.00`);
  expect(removeStrayText(ticket)).toEqual(ticket);
});
