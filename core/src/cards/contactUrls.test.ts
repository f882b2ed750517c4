import { createCardFixture } from '../../../dev/testing/cardFixtures';
import { buildDirectionsUrl, buildEmailUrl, buildPhoneUrl } from './contactUrls';

test.each([
  ['112', 'tel:112'],
  ['+81 3-5550-0142', 'tel:+81355500142'],
  ['(415) 555.0100', 'tel:4155550100'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['(+351) 21 555 0100', 'tel:+351215550100'],
  ['030 / 5550 1234', 'tel:03055501234'],
  ['+84 24 5550 0119 / 0915550153', 'tel:+842455500119'],
  ['24/7 line: +31 20 555 0199', 'tel:+31205550199'],
  ['０３－５５５０－０１４２', 'tel:0355500142'],
  ['٠٦ ٥٥٥ ٠١٢٣', 'tel:065550123'],
  ['\u202a+1\u00a0212\u2011555\u20110100\u202c', 'tel:+12125550100'],
  ['+1 212 555 0100 ext. 23', 'tel:+12125550100,23'],
  ['212-555-0100 x23', 'tel:2125550100,23'],
  ['1-800-555-HELP', 'tel:18005554357'],
  ['1-800-EXAMPLE', 'tel:18003926753'],
  ['ask at reception', null],
  ['', null],
])('buildPhoneUrl(%j) is %s', (text, expectedUrl) => {
  expect(buildPhoneUrl(text)).toBe(expectedUrl);
});

test('buildEmailUrl keeps typed text out of the mail headers', () => {
  expect(buildEmailUrl('Yuki <yuki@example.com>')).toBe('mailto:yuki@example.com');
  expect(buildEmailUrl('a@example.com?bcc=b')).toBe('mailto:a@example.com%3Fbcc%3Db');
  expect(buildEmailUrl('none')).toBeNull();
});

test.each([
  [{ address: 'Rua 1', lat: 38.7, lon: -9.1 }, 'ios', 'maps://?daddr=38.7%2C-9.1'],
  [{ address: '5th & Main #2\nReno' }, 'android', 'geo:0,0?q=5th%20%26%20Main%20%232%20Reno'],
  [
    { type: 'flight', originCode: 'LIS' },
    'web',
    'https://www.openstreetmap.org/directions?to=LIS%20airport',
  ],
  [{}, 'ios', null],
])('buildDirectionsUrl(%j, %s) is %s', (fields, platform, expectedUrl) => {
  expect(buildDirectionsUrl(createCardFixture(fields).data, platform)).toBe(expectedUrl);
});
