import { LIMITS } from '../../../foundation/limits';
import { MediaError } from '../../../media/MediaError';
import type { BookingReader } from '../model/BookingReader';
import { assertMarkupSize } from '../model/ImportError';
import type { ZipEntry } from '../../../foundation/zip/readZip';
import { decodeText } from '../values/decodeText';
import { getObject, parseLooseJson } from '../values/looseJson';
import { convertPass } from './convertPass';
import { parsePass } from './parsePass';
import { openPassArchive, type PassArchive } from './passArchive';

/** `"key" = "value"`, with optional quotes around the key. */
const STRINGS_ENTRY_PATTERN =
  /(?:^|;)[ \t]*(?:"((?:[^"\\\n]|\\.){1,500})"|([\w.-]{1,500}))\s*=\s*"([^"\\]*(?:\\.[^"\\]*)*)"/gm;

/** The signature is not checked: the pass is the user's own file, and nothing in it is run or fetched. */
export const readPass: BookingReader = async (bytes, context) => {
  const archive = await openPassArchive(bytes);
  const json = getObject(parseLooseJson(await readEntryText(archive, archive.passEntry)));
  const strings = await readEntryText(archive, selectStringsEntry(archive.entries, context.locale));
  const pass = parsePass(json, parseStrings(strings));
  return { text: pass.text, sections: [convertPass(pass, context)] };
};

export const readPassBundle: BookingReader = async bytes => {
  const { bundledEntries, readEntry } = await openPassArchive(bytes);
  const byteCount = bundledEntries.reduce((sum, { size }) => sum + size, 0);
  if (byteCount > LIMITS.mediaByteCount) {
    throw new MediaError(
      'fileTooLarge',
      `unpacked byteCount (${byteCount}) exceeds the limit (${LIMITS.mediaByteCount})`,
    );
  }
  // The entry past the limit makes the caller report it.
  const entries = bundledEntries.slice(0, LIMITS.importPartCount + 1);
  const enclosedFiles = await Promise.all(
    entries.map(async entry => ({
      name: entry.name.replace(/^.*\//, ''),
      bytes: await readEntry(entry),
    })),
  );
  return { text: '', sections: [], enclosedFiles };
};

async function readEntryText(archive: PassArchive, entry: ZipEntry | undefined): Promise<string> {
  if (!entry) {
    return '';
  }
  assertMarkupSize(entry.size);
  return decodeText(await archive.readEntry(entry));
}

/** The translation in the user's language, else the English one, else any. */
function selectStringsEntry(entries: ZipEntry[], locale: string): ZipEntry | undefined {
  const translations = entries.filter(
    ({ name, size }) => name.endsWith('.lproj/pass.strings') && size > 0,
  );
  const getLanguage = (tag = ''): string | undefined => tag.toLowerCase().split(/[-_.]/)[0];
  const [preferred] = [getLanguage(locale), 'en'].flatMap(language =>
    translations.filter(({ name }) => getLanguage(name.split('/').at(-2)) === language),
  );
  return preferred ?? translations[0];
}

function parseStrings(text: string): Map<string, string> {
  const unescapeText = (literal: string): string =>
    literal.replace(
      /\\(?:u([\da-f]{4})|(.))/gi,
      (_escape, hex: string | undefined, character: string) =>
        hex
          ? String.fromCharCode(parseInt(hex, 16))
          : ({ n: '\n', r: '', t: ' ' }[character] ?? character),
    );
  return new Map(
    [...text.matchAll(STRINGS_ENTRY_PATTERN)].map(([, quotedKey, key = '', value = '']) => [
      unescapeText(quotedKey ?? key),
      unescapeText(value),
    ]),
  );
}
