import { iso31661Alpha3ToAlpha2 } from 'iso-3166/1-a3-to-1-a2.js';
import { parse } from 'mrz';
import { buildCalendarDate } from '../../foundation/time/calendarDates';
import type { RecordData } from '../../records/recordTypes';

export type PassportDetails = Pick<
  RecordData<'document'>,
  'holder' | 'number' | 'nationality' | 'birthDate' | 'expiresOn'
>;

const LINE_LENGTH = 44;
/** Number, nationality, birth date, sex and expiry, with their check digits. */
const CHECKED_LENGTH = 28;
const CHECK_FIELDS = [
  'documentNumberCheckDigit',
  'birthDateCheckDigit',
  'expirationDateCheckDigit',
];

/** Reads the machine-readable zone in `lines`. Null unless its three check digits agree. */
export function readPassport(lines: string[], today: string): PassportDetails | null {
  const texts = lines.map(line =>
    line
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[«《]/g, '<<')
      .replace(/[‹〈く]/g, '<')
      .replace(/[^A-Z0-9<]/g, ''),
  );
  for (const [index, text] of texts.entries()) {
    const { fields, details } = parse(
      ['P'.padEnd(LINE_LENGTH, '<'), text.slice(0, CHECKED_LENGTH).padEnd(LINE_LENGTH, '<')],
      { autocorrect: true },
    );
    const [birthDate, expiresOn] = [fields.birthDate, fields.expirationDate].map(readDate);
    const isValid = details.every(
      ({ field, valid }) => valid || !CHECK_FIELDS.includes(String(field)),
    );
    if (isValid && fields.documentNumber && birthDate && expiresOn) {
      const code = text.slice(10, 13).replaceAll('0', 'O').replaceAll('1', 'I');
      return {
        holder: readHolder(texts[index - 1] ?? ''),
        number: fields.documentNumber,
        // Germany's code is the one exception to ISO 3166.
        nationality: code === 'D<<' ? 'DE' : (iso31661Alpha3ToAlpha2[code] ?? null),
        birthDate: birthDate > today ? `19${birthDate.slice(2)}` : birthDate,
        expiresOn,
      };
    }
  }
  return null;
}

function readDate(digits: string | null | undefined): string | undefined {
  const [, year, month, day] = /^(\d\d)(\d\d)(\d\d)$/.exec(digits ?? '') ?? [];
  return year && buildCalendarDate(2000 + Number(year), Number(month), Number(day));
}

/** Names have no check digit, and recognition garbles the filler after them. */
function readHolder(line: string): string {
  const [, surname = '', givenNames = ''] = /^P.{4}(.+?)<<(.*?)(?:<<|$)/.exec(line) ?? [];
  return `${givenNames}<${surname}`
    .replaceAll('0', 'O')
    .replaceAll('1', 'I')
    .split('<')
    .filter(Boolean)
    .map(word => word[0] + word.slice(1).toLowerCase())
    .join(' ');
}
