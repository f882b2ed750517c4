/** The countries whose shops print in a script that a reader of plain Latin cannot read. */
const SCRIPT_COUNTRIES = {
  arabic: 'AE BH DZ EG IQ IR JO KW LB LY MA MR OM PS QA SA SD SY TN YE',
  cyrillic: 'BG BY KG KZ MK MN RS RU TJ UA',
  devanagari: 'IN NP',
  greek: 'CY GR',
  hebrew: 'IL',
  japanese: 'JP',
  korean: 'KP KR',
  simplifiedChinese: 'CN',
  thai: 'TH',
  traditionalChinese: 'HK MO TW',
  vietnamese: 'VN',
};

export type Script = keyof typeof SCRIPT_COUNTRIES | 'latin';

const COUNTRY_SCRIPTS = new Map(
  Object.entries(SCRIPT_COUNTRIES).flatMap(([script, countryCodes]) =>
    countryCodes.split(' ').map(countryCode => [countryCode, script as Script] as const),
  ),
);

export function getCountryScript(countryCode: string | null): Script {
  return COUNTRY_SCRIPTS.get(countryCode ?? '') ?? 'latin';
}
