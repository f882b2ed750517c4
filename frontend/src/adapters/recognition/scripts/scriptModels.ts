import { getCountryScript, type Script } from '@stopfolio/core/foundation/regions/countryScripts';

/** The names of Tesseract's language data. */
export type Language = 'ara' | 'ell' | 'heb' | 'hin' | 'jpn' | 'kor' | 'tha' | 'ukr' | 'vie';

export interface ScriptModel {
  language: Language;
  /** One letter of the script. */
  letterPattern: RegExp;
  /** Tried in order, until a reading is confident. Narrow type is read better when stretched. */
  widthScales: number[];
  /** True when the script is Latin with accents, which PP-OCR drops. */
  isLatin?: boolean;
  /**
   * For each character that PP-OCR reads in place of the script's capitals, those capitals. The
   * first is assumed when Tesseract read none of them.
   */
  homoglyphs?: Record<string, string>;
}

function parseHomoglyphs(table: string): Record<string, string> {
  return Object.fromEntries(table.split(' ').map(entry => [entry.charAt(0), entry.slice(1)]));
}

/** The scripts that PP-OCR lacks. */
const SCRIPT_MODELS: Partial<Record<Script, ScriptModel>> = {
  arabic: { language: 'ara', letterPattern: /[\u0621-\u064a]/, widthScales: [1] },
  // The Ukrainian data serves every Cyrillic alphabet, and lacks a few letters of the others.
  cyrillic: {
    language: 'ukr',
    letterPattern: /\p{Script=Cyrillic}/u,
    widthScales: [1.3],
    homoglyphs: parseHomoglyphs(
      'AАДЛ BВБЬ CС DДФ EЕБЄ FГ HНИПЙЧ IІПГЇ JЛ KКЖ MМИЙ NИПЛЙ OОФЮ PР RЯ TТГП UЦШИ WШЩИ XХЖ YУЧ nПЛИ rГ bЬ 0ОФЮ 3З 4Ч 5Б 6Б 9Я 中Ф',
    ),
  },
  devanagari: { language: 'hin', letterPattern: /[\u0904-\u0939]/, widthScales: [1] },
  greek: {
    language: 'ell',
    letterPattern: /\p{Script=Greek}/u,
    widthScales: [1.4],
    homoglyphs: parseHomoglyphs(
      'AΑΛΔ BΒΘ CΓΣ DΔΦ EΕΣΞ FΓΕ HΗ IΙΠΓ JΛ KΚ MΜ NΝΠΛ OΟΘΦΔΩ PΡ QΩΦ TΤΓΠ WΨ XΧ YΥΨ ZΣΖΞ nΠΛ 0ΟΘΦΩ 8Θ △Δ ∩Π 中Φ 门Π',
    ),
  },
  hebrew: { language: 'heb', letterPattern: /[\u05d0-\u05ea]/, widthScales: [1] },
  japanese: {
    language: 'jpn',
    letterPattern: /[\u3041-\u30fa\u4e00-\u9fff]/,
    widthScales: [1, 1.5],
  },
  korean: { language: 'kor', letterPattern: /[\uac00-\ud7af]/, widthScales: [1, 1.25] },
  thai: { language: 'tha', letterPattern: /[\u0e01-\u0e4e]/, widthScales: [1] },
  vietnamese: {
    language: 'vie',
    letterPattern: /[\u00c0-\u01b0\u1ea0-\u1ef9]/,
    widthScales: [1],
    isLatin: true,
  },
};

export function findScriptModel(countryCode: string | null): ScriptModel | undefined {
  return SCRIPT_MODELS[getCountryScript(countryCode)];
}
