import { findWebLinks } from './findWebLinks';

test.each([
  ['See https://example.com/a?b=1&c=2.', 'https://example.com/a?b=1&c=2'],
  ['(www.example.com/a_(b)),', 'https://www.example.com/a_(b)'],
  ['Manage <HTTP://Example.com/Ab>', 'http://example.com/Ab'],
  [' example.org ', 'https://example.org'],
  ['詳細はhttps://example.jp/xをご覧ください。', 'https://example.jp/x'],
  ['https://example.jp/wiki/東京。次は', 'https://example.jp/wiki/東京'],
])('finds the address in %j', (text, expectedUrl) => {
  expect(findWebLinks(text).map(({ url }) => url)).toEqual([expectedUrl]);
});

test.each([
  'javascript:alert(1)',
  'javascript://example.com/%0aalert(1)',
  'intent://example.com/#Intent;end',
  'file:///tmp/ticket.pdf',
  'stopfolio://trips/1',
  'https://bank.com@example.org/',
  'ana@example.com',
  'We are late.It is in tickets.zip and pass.pdf, 12.50 each',
])('finds nothing to open in %j', text => {
  expect(findWebLinks(text)).toEqual([]);
});
