import { formatPersonName } from './formatPersonName';

test.each([
  ['DUARTE/INES MS', 'Ines Duarte'],
  ['DUARTE / RUIMR', 'Rui Duarte'],
  ['HASSAN/AMR', 'Amr Hassan'],
  ['McLeod/Anna', 'Anna McLeod'],
  [' Anna\tMcLeod ', 'Anna McLeod'],
])('%s is %s', (text, expected) => expect(formatPersonName(text)).toBe(expected));
