import { parseServerOrigin } from './parseServerOrigin';

test.each([
  [' Trips.Example.com ', 'https://trips.example.com'],
  ['\u200bHTTPS://trips.example.com:443/settings?x=1\n', 'https://trips.example.com'],
  ['ｔｒｉｐｓ．example.com:8443/', 'https://trips.example.com:8443'],
  ['http://localhost:3001', 'http://localhost:3001'],
])('reduces %j to its origin', (address, expectedOrigin) => {
  expect(parseServerOrigin(address)).toBe(expectedOrigin);
});

test.each([
  ['http://trips.example.com', 'must use HTTPS'],
  ['ftp://trips.example.com', 'is not an HTTP URL'],
  ['ana@example.com', 'is not an HTTP URL'],
  ['trips example.com', 'is not an HTTP URL'],
  ['trips.example.com:70000', 'is not an HTTP URL'],
])('refuses %j', (address, expectedMessage) => {
  expect(() => parseServerOrigin(address)).toThrow(expectedMessage);
});
