export type EmergencyService = 'police' | 'ambulance' | 'fire';

export interface EmergencyNumber {
  number: string;
  services: EmergencyService[];
}

const SERVICES: EmergencyService[] = ['police', 'ambulance', 'fire'];

/** Countries in which one number reaches every service. docs/cards.md names the sources. */
const COUNTRIES_BY_GENERAL_NUMBER: Record<string, string> = {
  '112':
    'AT AX AZ BE BG CH CY CZ DE DK EE ES FI FO FR GE GL GR HR HU IE IN IS IT KW LI LT LU LV MC MD MT NG NL PL PT RO RU SE SI SK TR TZ YT ZA',
  '911':
    'AG AI AM AR AS AW BM BQ BZ CA CR CW DM DO EC FM GD GU HN JO KY LR MH MP MX PH PR PW PY TC TV US UY VC VE VG VI WS',
  '999': 'BD BH FK GB GG HK IM JE KE MO MY NU QA SC SS UG',
  '000': 'AU CC CX',
  '111': 'NZ',
  '115': 'SR',
  '919': 'BS',
  '991': 'ET',
  '9999': 'OM',
};

/** `country:police/ambulance/fire`. A service is blank where the sources disagree or are silent. */
const SERVICE_NUMBERS = `
  AD:110/116/118 AE:999/998/997 AF:119//119 AL:129/127/128 AO:113/112/115 BA:122/124/123
  BB:211/511/311 BF:17/18/18 BJ:117//118 BN:993/991/995 BO:110/118/119 BR:190/192/193
  BT:113/112/110 BW:999/997/998 BY:102/103/101 CF:117// CI:170/185/180 CK:999// CL:133/131/132
  CM:117/119/118 CN:110/120/119 CO:123/123/123 CU:106/104/105 CV:132/130/131 DJ:17/18/18
  DZ:17/14/14 EG:122/123/180 FJ:917/911/911 GF:17/15/18 GH:191/193/192 GI:199/190/190 GM:/116/118 GP:17/15/18
  GT:120/123/123 GW:117/113/118 GY:911/913/912 HT:114/116/115 ID:110/118/113 IL:100/101/102
  IR:110/115/125 JM:112/112/112 JP:110/119/119 KG:102/103/101 KH:117/119/118 KI:192/194/193
  KM:17//18 KN:911/911/333 KR:112/119/119 KZ:102/103/101 LA:1191/1195/1190 LB:112//
  LC:999/911/911 LK:119/110/110 LS:123/121/122 MA:190/150/150 ME:122/124/123 MG:117//118
  MF:17/15/18 MK:192/194/193 ML:17/15/18 MM:199/192/191 MN:102/103/101 MQ:17/15/18 MR:117//118 MS:999//911
  MU:999/114/115 MV:119/102/118 MW:997/998/999 MZ:119/117/198 NA:10111// NC:17/15/18 NE:17/15/18
  NI:118/128/115 NO:112/113/110 NP:100/102/101 NR:110/111/112 PA:104/911/911 PE:105//116
  PF:17/15/18 PG:112/111/110 PK:15/115/16 PM:17/15/18 PS:100/101/102 RE:17/15/18 RS:192/194/193
  RW:112/112/111 SA:999/997/998 SB:999/911/988 SD:999/333/999 SG:999/995/995 SH:999/911/999
  SJ:112/113/110 SL:019/999/999 SM:113/118/115 SN:17/15/18 SO:888// SV:911/911/913 SY:112/110/113
  SZ:999//933 TD:17//18 TG:117//118 TH:191/1669/199 TJ:102/103/101 TL:112/110/ TN:197/190/198
  TO:922/933/999 TT:999/990/990 TW:110/119/119 UA:102/103/101 UZ:102/103/101 VA:113/118/115
  VN:113/115/114 VU:111/112/113 WF:17/15/18 XK:192/194/193 YE:199// ZM:991/991/993
  ZW:995/999/993`;

/** The numbers to dial from a mobile phone; empty for a country that the table lacks. */
export function listEmergencyNumbers(countryCode: string): EmergencyNumber[] {
  for (const [number, countryCodes] of Object.entries(COUNTRIES_BY_GENERAL_NUMBER)) {
    if (countryCodes.split(' ').includes(countryCode)) {
      return [{ number, services: SERVICES }];
    }
  }
  const prefix = `${countryCode}:`;
  const entry = SERVICE_NUMBERS.split(/\s+/).find(text => text.startsWith(prefix));
  const numbers = entry?.slice(prefix.length).split('/') ?? [];
  return [...new Set(numbers)].filter(Boolean).map(number => ({
    number,
    services: SERVICES.filter((_, index) => numbers[index] === number),
  }));
}
