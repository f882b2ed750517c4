import type { PhrasebookLanguage } from '@stopfolio/core/phrasebook/phrasebookLanguages';
import { execFileSync } from 'node:child_process';

type VoiceTable = Partial<Record<PhrasebookLanguage, string>>;

const PICO_VOICES: VoiceTable = { en: 'en-US', es: 'es-ES', fr: 'fr-FR', de: 'de-DE', it: 'it-IT' };
const ESPEAK_VOICES: VoiceTable = { zh: 'cmn-latn-pinyin' };
const ESPEAK_WORDS_PER_MINUTE = '145';
const OPEN_JTALK_ARGUMENTS = [
  ['-x', '/var/lib/mecab/dic/open-jtalk/naist-jdic'],
  ['-m', '/usr/share/hts-voice/nitech-jp-atr503-m001/nitech_jp_atr503_m001.htsvoice'],
  ['-r', '0.9'],
].flat();

/** Writes `input`, spoken a little slower than normal, to the WAV file at `wavePath`. */
export function synthesizeSpeech(
  language: PhrasebookLanguage,
  input: string,
  wavePath: string,
): void {
  const picoVoice = PICO_VOICES[language];
  if (picoVoice) {
    const markup = `<speed level="90">${input}</speed>`;
    execFileSync('pico2wave', ['-l', picoVoice, '-w', wavePath, markup]);
  } else if (language === 'ja') {
    execFileSync('open_jtalk', [...OPEN_JTALK_ARGUMENTS, '-ow', wavePath], { input });
  } else {
    const voice = ESPEAK_VOICES[language] ?? language;
    execFileSync('espeak-ng', [
      '-m',
      '-v',
      voice,
      '-s',
      ESPEAK_WORDS_PER_MINUTE,
      '-w',
      wavePath,
      input,
    ]);
  }
}
