import { ShortNumberInfo } from 'google-libphonenumber';
import { COUNTRIES } from '../foundation/regions/regions';
import { listEmergencyNumbers } from './emergencyNumbers';

/** Listed in Android's emergency number database (eccdata.txt) but not in libphonenumber. */
const ANDROID_ONLY_NUMBERS = `AM:911 CI:185 CM:118 CM:119 HN:911 HT:115 HT:116 LA:1190 LA:1191 LA:1195
  LS:121 LS:122 LS:123 MA:150 MA:190 MM:191 MM:192 MR:117 MR:118 NG:112 PA:104 PG:112 RS:192 RS:193
  RS:194 SA:998 SB:911 SB:988 SD:333 SN:15 SZ:933 TL:110 UZ:101 UZ:102 UZ:103 VU:111 VU:113`;

test('every number is an emergency number in a public source', () => {
  const shortNumberInfo = ShortNumberInfo.getInstance();
  const unconfirmedNumbers = COUNTRIES.flatMap(({ code }) =>
    listEmergencyNumbers(code)
      .filter(({ number }) => !shortNumberInfo.isEmergencyNumber(number, code))
      .map(({ number }) => `${code}:${number}`),
  );
  expect(unconfirmedNumbers.sort()).toEqual(ANDROID_ONLY_NUMBERS.split(/\s+/));
});

test('services that share a number are listed together', () => {
  expect(listEmergencyNumbers('PT')).toEqual([
    { number: '112', services: ['police', 'ambulance', 'fire'] },
  ]);
  expect(listEmergencyNumbers('JP')).toEqual([
    { number: '110', services: ['police'] },
    { number: '119', services: ['ambulance', 'fire'] },
  ]);
  expect(listEmergencyNumbers('AQ')).toEqual([]);
});
