import { existsSync, fstatSync, openSync, readSync } from 'node:fs';
import { Gazetteer } from './gazetteer';
import { INDEX_PATH } from './index-format';

/**
 * Opens the index that `npm run build` wrote, or in a checkout without a build writes it first. It
 * stays on disk: a search reads a few kilobytes, which the operating system caches.
 */
export async function loadGazetteer(): Promise<Gazetteer> {
  if (!existsSync(INDEX_PATH)) {
    await (await import('./write-index-file')).writeIndexFile();
  }
  return openGazetteer(INDEX_PATH);
}

export function openGazetteer(path: string): Gazetteer {
  const descriptor = openSync(path, 'r');
  let buffer = Buffer.alloc(0);
  return new Gazetteer((start, end) => {
    if (buffer.length < end - start) {
      buffer = Buffer.alloc(end - start);
    }
    return buffer.toString('utf8', 0, readSync(descriptor, buffer, 0, end - start, start));
  }, fstatSync(descriptor).size);
}
