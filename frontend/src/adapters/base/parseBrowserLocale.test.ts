import { parseBrowserLocale } from './parseBrowserLocale';

test.each([
  ['de-AT', 'de-AT'],
  ['en-US@posix', 'en-US'],
  ['pt_BR.UTF-8', 'pt-BR'],
  ['C', 'en'],
  ['', 'en'],
])('%j is read as %s', (language, expectedLocale) => {
  expect(parseBrowserLocale(language).toString()).toBe(expectedLocale);
});
