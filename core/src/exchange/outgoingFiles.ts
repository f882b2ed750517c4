import { strToU8 } from 'fflate';
import type { OutgoingFile } from '../foundation/adapters/FileSharer';

/** At four UTF-8 bytes per character, this stays below the file systems' limit of 255 bytes. */
const MAX_BASE_NAME_LENGTH = 60;

/** Turns the user's text into a name that is valid on every file system. */
export function buildFileName(title: string, extension: string): string {
  const characters = [...title.replace(/[^\p{L}\p{M}\p{N}_()&+,'-]+/gu, ' ').trim()];
  const baseName = characters.slice(0, MAX_BASE_NAME_LENGTH).join('').trim();
  return `${baseName || 'Stopfolio'}.${extension}`;
}

export function createTextFile(name: string, mimeType: string, text: string): OutgoingFile {
  return { name, mimeType, writeContent: appendBytes => appendBytes(strToU8(text)) };
}
