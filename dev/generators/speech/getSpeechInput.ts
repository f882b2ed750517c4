import type { Phrase } from '@stopfolio/core/phrasebook/loadPhrases';
import type { PhrasebookLanguage } from '@stopfolio/core/phrasebook/phrasebookLanguages';
import { replaceTokens } from './replaceTokens';
import { convertArabicWord, convertPinyinSyllable, convertThaiSyllable } from './romanizations';

/** Words that the engine misreads, respelled or given as eSpeak phonemes in double brackets. */
const RESPELLINGS: Partial<Record<PhrasebookLanguage, Record<string, string>>> = {
  de: { WLAN: 'Wehlahn', auschecken: 'aus tschecken', Gluten: 'Glutehn' },
  el: { ΑΤΜ: 'έι τι εμ', 'Wi-Fi': 'γουάι φάι' },
  id: { 'check-out': 'cek aut', 'Wi-Fi': 'wai fai' },
  it: { 'Wi-Fi': 'uai fai' },
  ja: { 'Wi-Fi': 'ワイファイ', ATM: 'エーティーエム', 何です: 'なんです', 空いて: 'あいて' },
  ko: { 합니다: '함니다', 정류장: '정뉴장', '못 먹': '몬 먹', 여권: '여꿘' },
  pt: { 'Wi-Fi': 'uai fai', ' / ': ', ' },
  ru: {
    'Wi-Fi': 'вай фай',
    Воды: "[[vVd'y]]",
    Остановите: "[[VstanVv;'it;i]]",
    бронь: "[[b@-r'on;]]",
    глютен: "[[gl;ut'En]]",
    дорого: "[[d'orVgV]]",
    морепродукты: "[[m,or;ip@-rVd'ukty]]",
    стоит: "[[st'oIt]]",
  },
  sv: { wifi: 'vaj faj', utcheckningen: 'uttjeckningen', bagage: 'bagasch' },
  tr: { 'Wi-Fi': 'vay fay' },
  vi: { 'Wi-Fi': 'oai phai', gluten: 'gờ lu ten' },
};

/** eSpeak misreads Arabic, Thai and Chinese script, so those are spoken from their guides. */
export function getSpeechInput(language: PhrasebookLanguage, phrase: Phrase): string {
  const { text, pronunciation } = phrase;
  switch (language) {
    case 'ar':
      return `[[${pronunciation.split(' ').map(convertArabicWord).join(' ')}]]`;
    case 'th':
      // The default pitch range leaves only three semitones between the low and the high tone.
      return `<prosody range="x-high">[[${pronunciation.split(/[ -]/).map(convertThaiSyllable).join(' ')}]] </prosody>`;
    case 'zh':
      return pronunciation.replace(/\p{L}+/gu, convertPinyinSyllable);
    default:
      return replaceTokens(text.replace(/\s/g, ' '), RESPELLINGS[language] ?? {});
  }
}
