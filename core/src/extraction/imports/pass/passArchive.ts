import {
  listZipEntries,
  readZipEntry,
  type ZipEntry,
  type ZipSource,
} from '../../../foundation/zip/readZip';
import { wrapBytes } from '../../../media/wrapBytes';

export interface PassArchive {
  entries: ZipEntry[];
  /** `pass.json`, which some senders put in a directory. */
  passEntry: ZipEntry | undefined;
  /** The passes of a `.pkpasses` bundle. */
  bundledEntries: ZipEntry[];
  readEntry(entry: ZipEntry): Promise<Uint8Array>;
}

export function openPassArchive(bytes: Uint8Array): Promise<PassArchive> {
  return readPassArchive(wrapBytes('', bytes));
}

export async function readPassArchive(source: ZipSource): Promise<PassArchive> {
  const entries = (await listZipEntries(source)).filter(
    ({ name }) => !name.startsWith('__MACOSX/'),
  );
  return {
    entries,
    passEntry: entries.find(({ name }) => /(?:^|\/)pass\.json$/.test(name)),
    bundledEntries: entries.filter(({ name }) => /\.pkpass$/i.test(name)),
    readEntry: entry => readZipEntry(source, entry),
  };
}
