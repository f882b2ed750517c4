import { createCardFixture } from '@stopfolio/dev/testing/cardFixtures';
import { getLockScreenTitle } from './lockScreenTitle';

test.each([
  ['Inn HX48-20931', 'hx4820931', 'Inn •••'],
  ['Inn HX48\u00a0– 20931', 'HX48-20931', 'Inn •••'],
  ['旅館ＨＸ４８２０', 'HX4820', '旅館•••'],
  ['Inn (A+B*12)', '(A+B*12)', 'Inn (•••)'],
  ['Nara Inn', 'n/a', 'Nara Inn'],
  ['Nara Inn', '', 'Nara Inn'],
])('title %s with confirmation %s is shown as %s', (title, confirmation, expectedTitle) => {
  expect(getLockScreenTitle(createCardFixture({ title, confirmation }))).toBe(expectedTitle);
});
