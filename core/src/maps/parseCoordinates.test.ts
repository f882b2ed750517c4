import { parseCoordinates } from './parseCoordinates';

test.each([
  '-33.85, 151.215',
  ' -33.85 151.215\r\n',
  '(-33.85,151.215)',
  '−33.85,\u00a0151.215',
  '\u200e-33,85; 151,215',
  '-33,85, 151,215',
  '-33,85,151,215',
  '－３３．８５，１５１．２１５',
  '33.85° S, 151.215° E',
  '33.85s 151.215e',
  `33°51'00.0"S 151°12'54.0"E`,
  '33°51′0″S 151°12′54″E',
  '33º51’S 151º12.9’E',
])('reads %j', text => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(-33.85, 6),
    lon: expect.closeTo(151.215, 6),
  });
});

test.each([
  'Kyoto',
  '12 34',
  '35,0116',
  '35.0116',
  '135.76, 35.01',
  '35.01, 235.76',
  '12.5 Pine Road, 34',
])('rejects %j', text => {
  expect(parseCoordinates(text)).toBeNull();
});
