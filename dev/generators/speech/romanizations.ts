// Converts the phrasebook's pronunciation guides to input for eSpeak.
import { replaceTokens } from './replaceTokens';

const MACRON = '\u0304';
const ACUTE = '\u0301';
const CARON = '\u030c';
const GRAVE = '\u0300';
const CIRCUMFLEX = '\u0302';

const PINYIN_TONES: Record<string, number> = {
  [MACRON]: 1,
  [ACUTE]: 2,
  [CARON]: 3,
  [GRAVE]: 4,
  '': 5,
};
/** Rising, low, mid, high and falling, as eSpeak numbers them. */
const THAI_TONES: Record<string, number> = {
  [CARON]: 1,
  [GRAVE]: 2,
  '': 3,
  [ACUTE]: 4,
  [CIRCUMFLEX]: 5,
};
const THAI_CONSONANTS = { kh: 'k_h', ph: 'p_h', th: 't_h', ch: 'tSh', j: 'tS;', ng: 'N', y: 'j' };
const THAI_VOWELS = {
  aa: 'a:',
  aao: 'a:u',
  ao: 'au',
  aw: 'O',
  ae: 'E',
  aew: 'Eu',
  ee: 'e:',
  ii: 'i:',
  ia: 'ja',
  oe: '@',
  oi: 'Oi',
  oo: 'o:',
  ua: 'wa',
  ue: 'W',
  uea: 'Wa',
  uu: 'u:',
};
const ARABIC_PHONEMES = {
  th: 'T',
  dh: 'D',
  sh: 'S',
  kh: 'X',
  gh: 'Q',
  j: 'dZ',
  y: 'j',
  r: 'R',
  ḥ: 'H',
  ṣ: 's[',
  ḍ: 'dH',
  ṭ: 't[',
  ʿ: 'A',
  ʾ: '?',
  ā: 'a:',
  ī: 'i:',
  ū: 'u:',
  '-': '',
};

function splitToneMark(syllable: string): { letters: string; toneMark: string } {
  const decomposed = syllable.normalize('NFD');
  return {
    letters: decomposed.replace(/\p{M}/u, ''),
    toneMark: /\p{M}/u.exec(decomposed)?.[0] ?? '',
  };
}

/** `hǎo` gives `hao3`. */
export function convertPinyinSyllable(syllable: string): string {
  const { letters, toneMark } = splitToneMark(syllable);
  return `${letters}${PINYIN_TONES[toneMark]}`;
}

/** `khàwp` gives `k_h'O2p`. */
export function convertThaiSyllable(syllable: string): string {
  const { letters, toneMark } = splitToneMark(syllable);
  const [onset = '', vowel = '', coda = ''] = letters.split(/([aeiou]+w?)/);
  return [
    replaceTokens(onset, THAI_CONSONANTS) || '?',
    `'${replaceTokens(vowel, THAI_VOWELS)}${THAI_TONES[toneMark]}`,
    replaceTokens(coda, THAI_CONSONANTS),
  ].join('');
}

/** `l-qiṭār` gives `lqit['a:R`. A prefix before the hyphen takes no stress. */
export function convertArabicWord(word: string): string {
  const prefix = word.slice(0, word.lastIndexOf('-') + 1);
  const [onset = '', ...rhymes] = word
    .slice(prefix.length)
    .replace(/[aiuāīū]/g, '|$&')
    .split('|');
  const stressIndex = findArabicStressIndex(rhymes);
  const stem = rhymes.map((rhyme, index) => (index === stressIndex ? `'${rhyme}` : rhyme)).join('');
  return replaceTokens(`${prefix}${onset || 'ʾ'}${stem}`, ARABIC_PHONEMES);
}

/**
 * Each rhyme is a vowel with the consonants up to the next vowel. Stress falls on a superheavy
 * last syllable, else on a heavy penultimate one, else on the third from the end.
 */
function findArabicStressIndex(rhymes: string[]): number {
  const weights = rhymes.map(
    rhyme => rhyme.replace(/[tdskg]h/g, 'C').replace(/[āīū]/, 'VV').length,
  );
  const heavyOffset = [1, 2].find(offset => (weights.at(-offset) ?? 0) >= 3);
  return Math.max(0, rhymes.length - (heavyOffset ?? 3));
}
