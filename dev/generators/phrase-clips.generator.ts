// Writes the phrasebook's clips. docs/phrasebook.md lists the programs that it needs.
import { loadPhrases } from '@stopfolio/core/phrasebook/loadPhrases';
import { PHRASEBOOK_LANGUAGES } from '@stopfolio/core/phrasebook/phrasebookLanguages';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getSpeechInput } from './speech/getSpeechInput';
import { synthesizeSpeech } from './speech/synthesizeSpeech';

const OUTPUT_DIRECTORY = join(__dirname, '../../mobile/assets/audio/raw');
const BITRATE_KBPS = '24';
/** 16 kHz mono, with equal peaks, and with the silence at both ends cut to a short pad. */
const SOX_EFFECTS =
  'gain -3 channels 1 rate 16000 silence 1 0.005 0.1% reverse silence 1 0.005 0.1% reverse norm -2 pad 0.05 0.05';

async function generateClips(): Promise<void> {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'stopfolio-clips-'));
  const wavePath = join(temporaryDirectory, 'speech.wav');
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  try {
    for (const language of PHRASEBOOK_LANGUAGES) {
      for (const phrase of await loadPhrases(language)) {
        synthesizeSpeech(language, getSpeechInput(language, phrase), wavePath);
        const outputPath = join(OUTPUT_DIRECTORY, phrase.clipFileName);
        // -R seeds the dither, so an unchanged phrase gives the same bytes.
        const fileArguments = ['-R', wavePath, '-C', BITRATE_KBPS, '--comment', '', outputPath];
        execFileSync('sox', [...fileArguments, ...SOX_EFFECTS.split(' ')]);
      }
    }
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

void generateClips();
