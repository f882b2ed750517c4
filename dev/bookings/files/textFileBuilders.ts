import { strToU8, zipSync } from 'fflate';

export interface MailFixture {
  subject?: string;
  date?: string;
  /** Bytes are in `charset`. */
  text?: string | Uint8Array;
  charset?: string;
  html?: string;
  attachments?: { name: string; mimeType?: string; bytes: Uint8Array }[];
}

function buildMimePart(headers: string, content: string | Uint8Array): string {
  const base64 = Buffer.from(content).toString('base64').replace(/.{76}/g, '$&\r\n');
  return `Content-Type: ${headers}\r\nContent-Transfer-Encoding: base64\r\n\r\n${base64}`;
}

function buildMultipart(subtype: string, parts: string[]): string {
  const body = parts.map(part => `--${subtype}\r\n${part}\r\n`).join('');
  return `Content-Type: multipart/${subtype}; boundary=${subtype}\r\n\r\n${body}--${subtype}--\r\n`;
}

export function buildMail({
  subject = 'Your booking',
  date = 'Mon, 10 May 2027 09:00:00 +0200',
  text,
  charset = 'utf-8',
  html,
  attachments = [],
}: MailFixture): Buffer {
  const bodies = [
    ...(text ? [buildMimePart(`text/plain; charset=${charset}`, text)] : []),
    ...(html ? [buildMimePart('text/html; charset=utf-8', html)] : []),
  ];
  const files = attachments.map(({ name, mimeType = 'application/octet-stream', bytes }) =>
    buildMimePart(`${mimeType}\r\nContent-Disposition: attachment; filename="${name}"`, bytes),
  );
  const headers = [
    'From: bookings@example.com',
    'To: ines@example.org',
    `Subject: ${subject}`,
    `Date: ${date}`,
    'MIME-Version: 1.0',
  ];
  return Buffer.from(
    [...headers, buildMultipart('mixed', [buildMultipart('alternative', bodies), ...files])].join(
      '\r\n',
    ),
  );
}

export function buildJsonLdHtml(data: unknown, body = ''): string {
  return `<html><head><script type="application/ld+json">${JSON.stringify(data)}</script></head><body>${body}</body></html>`;
}

/** An unsigned pass. `files` adds entries such as `de.lproj/pass.strings`. */
export function buildPass(pass: object | string, files: Record<string, Uint8Array> = {}): Buffer {
  const json = typeof pass === 'string' ? pass : JSON.stringify({ formatVersion: 1, ...pass });
  return buildZip({ 'pass.json': strToU8(json), ...files });
}

/** Pass fields from labels and values. */
export function buildPassFields(valuesByLabel: Record<string, string | number>): object[] {
  return Object.entries(valuesByLabel).map(([label, value], index) => ({
    key: `field${index}`,
    label,
    value,
  }));
}

export function buildPassBundle(passes: Uint8Array[]): Buffer {
  return buildZip(
    Object.fromEntries(passes.map((bytes, index) => [`pass${index + 1}.pkpass`, bytes])),
  );
}

export function buildZip(files: Record<string, Uint8Array>): Buffer {
  const entries = Object.entries(files).map(([name, bytes]) => [name, new Uint8Array(bytes)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { mtime: '2027-05-10' }));
}

/** Each event is a list of content lines. */
export function buildCalendar(events: string[][], method = 'PUBLISH'): Buffer {
  const lines = events.flatMap(event => ['BEGIN:VEVENT', ...event, 'END:VEVENT']);
  return Buffer.from(
    ['BEGIN:VCALENDAR', 'VERSION:2.0', `METHOD:${method}`, ...lines, 'END:VCALENDAR', ''].join(
      '\r\n',
    ),
  );
}

export interface BoardingLeg {
  /** Both IATA codes, as in `LISFRA`. */
  route: string;
  flightNumber: string;
  dayOfYear: number;
  seat: string;
  conditionalFields?: string;
}

/** The text of an IATA boarding pass barcode. */
export function buildBoardingPassText(
  name: string,
  confirmation: string,
  legs: BoardingLeg[],
): string {
  const legTexts = legs.map(({ route, flightNumber, dayOfYear, seat, conditionalFields = '' }) =>
    [
      confirmation.padEnd(7),
      route,
      `${flightNumber.slice(0, 2)} ${flightNumber.slice(2).padStart(4, '0')} `,
      `${String(dayOfYear).padStart(3, '0')}Y${seat.padStart(4, '0')}0042 1`,
      conditionalFields.length.toString(16).toUpperCase().padStart(2, '0'),
      conditionalFields,
    ].join(''),
  );
  return `M${legs.length}${name.padEnd(20).slice(0, 20)}E${legTexts.join('')}`;
}
