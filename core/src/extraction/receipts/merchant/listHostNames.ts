import type { ReceiptRow } from '../layout/ReceiptRow';
import { splitWords } from '../vocabulary/splitWords';

export interface HostName {
  /** `Blue Heron` for `www.blue-heron.com`. */
  name: string;
  letters: string;
  row: ReceiptRow;
}

const HOST_NAME_PATTERN = /(?:ww\. ?|\/\/(?!w+\.)|@)([a-z][a-z\d-]{3,40})\.(?!go[bv]?\.)[a-z]{2}/gi;

/** Mail providers, social networks and survey sites. */
const THIRD_PARTY_PATTERN =
  /mail|yahoo|outlook|online|facebook|instagram|twitter|google|tripadvisor|survey|feedback|^tell/;
const STEM_LENGTH = 6;

/** The names in the receipt's web and mail addresses. */
export function listHostNames(rows: ReceiptRow[]): HostName[] {
  return rows
    .flatMap(row =>
      [...row.text.matchAll(HOST_NAME_PATTERN)].map(([, label = '']) => ({
        name: label
          .toLowerCase()
          .replaceAll('-', ' ')
          .replace(/\b[a-z]/g, letter => letter.toUpperCase()),
        letters: splitWords(label).join(''),
        row,
      })),
    )
    .filter(({ letters }) => letters.length > 3 && !THIRD_PARTY_PATTERN.test(letters));
}

export function haveSameStem(nameLetters: string, hostLetters: string): boolean {
  return (
    nameLetters.includes(hostLetters.slice(0, STEM_LENGTH)) ||
    (nameLetters.length >= STEM_LENGTH && hostLetters.includes(nameLetters))
  );
}
