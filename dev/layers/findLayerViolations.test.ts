import { findLayerViolations } from './findLayerViolations';

const listViolationKinds = (root, imports) =>
  findLayerViolations(
    imports.map(([from, to]) => ({ from: `${root}/${from}`, to: `${root}/${to}` })),
  ).map(violation => violation.split(':')[0]);

test.each([
  [
    'downward imports',
    'core/src',
    [
      ['exchange/a.ts', 'cards/b.ts'],
      ['cards/b.ts', 'trips/c.ts'],
      ['trips/c.ts', 'storage/d.ts'],
    ],
    [],
  ],
  ['storage importing a subject', 'core/src', [['storage/a.ts', 'cards/b.ts']], ['upward import']],
  [
    'the kit importing a feature',
    'mobile/src',
    [['components/A/A.tsx', 'features/cards/b.ts']],
    ['upward import'],
  ],
  [
    'a screen importing a screen',
    'mobile/src',
    [['screens/a/A.tsx', 'screens/b/B.tsx']],
    ['screen import'],
  ],
  [
    'three files in a cycle',
    'core/src/cards',
    [
      ['a.ts', 'b.ts'],
      ['b.ts', 'c.ts'],
      ['c.ts', 'a.ts'],
    ],
    ['cycle'],
  ],
  [
    'two directories in a cycle through different files',
    'mobile/src/features',
    [
      ['cards/a.ts', 'maps/view/b.ts'],
      ['maps/c.ts', 'cards/d.ts'],
    ],
    ['cycle'],
  ],
])('%s', (_name, root, imports, expectedKinds) => {
  expect(listViolationKinds(root, imports)).toEqual(expectedKinds);
});

test('a directory of mobile/src outside every layer is an error', () => {
  expect(() => listViolationKinds('mobile/src', [['lib/a.ts', 'theme/b.ts']])).toThrow('lib/a.ts');
});
