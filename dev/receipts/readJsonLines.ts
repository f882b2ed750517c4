import { readFileSync } from 'node:fs';

export function readJsonLines<Entry>(path: string): Entry[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean)
    .map(line => JSON.parse(line));
}
