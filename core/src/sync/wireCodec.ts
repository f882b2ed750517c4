import { restoreDefaults } from '../records/recordData';
import type { RecordEnvelope } from '../records/recordTypes';
import { optionalStampsSchema } from '../records/stamps';
import {
  BASE64_CIPHERTEXT_PREFIX,
  decryptBytes,
  encryptBytes,
  type Encryption,
} from './ciphertext';
import { formatRecordKey, isCiphertext, type PushedRecord, type ServerRecord } from './protocol';
import type { SyncContext } from './SyncContext';

// The one boundary at which records and files are encrypted and decrypted.

type Fields = Record<string, unknown>;

const MAX_CONTEXT_LENGTH = 256;

/** A stored record, with its content as the JSON text of `{data, stamps}`. */
export interface OutgoingRecord {
  envelope: Omit<PushedRecord, 'data'>;
  contentJson: string;
}

export interface IncomingRecord extends RecordEnvelope {
  /** The files that the record's writer knew of. A newer release may know more than this one. */
  mediaIds?: string[];
  dataJson?: string;
  /** The server holds it unencrypted, and needs it back as ciphertext. */
  isPlaintext?: boolean;
}

export interface IncomingRecords {
  records: IncomingRecord[];
  /** The `formatRecordKey` of each record that failed to decrypt. */
  damagedKeys: string[];
}

/** Resolves to a JSON array of `PushedRecord`. */
export async function encodeRecords(
  context: SyncContext,
  records: OutgoingRecord[],
): Promise<string> {
  const { cipher, key } = await loadEncryption(context);
  const items = records.map(({ envelope, contentJson }) => {
    if (envelope.type !== 'conflict') {
      return { headers: [], context: formatContext(envelope, envelope.deleted), text: contentJson };
    }
    const { headers, content } = unwrapLoser(JSON.parse(contentJson).data);
    return { headers, context: formatContext(headers.at(-1)!), text: JSON.stringify(content) };
  });
  const ciphertexts = await cipher.encryptTexts(key, items);
  return JSON.stringify(
    records.map(({ envelope }, index) => ({
      ...envelope,
      data: wrapLoser(items[index]!.headers, {
        data: BASE64_CIPHERTEXT_PREFIX + ciphertexts[index],
      }).data,
    })),
  );
}

export async function decodeRecords(
  context: SyncContext,
  serverRecords: ServerRecord[],
): Promise<IncomingRecords> {
  const { cipher, key } = await loadEncryption(context);
  const items = serverRecords.map(record => {
    const { headers, content } =
      record.type === 'conflict' ? unwrapLoser(record.data) : { headers: [], content: record };
    const loser = headers.at(-1);
    return {
      headers,
      isPlaintext: typeof content.data === 'object' && content.data !== null,
      context: loser ? formatContext(loser) : formatContext(record, record.deleted),
      text: isCiphertext(content.data) ? content.data.slice(BASE64_CIPHERTEXT_PREFIX.length) : '',
    };
  });
  const texts = await cipher.decryptTexts(key, items);
  const result: IncomingRecords = { records: [], damagedKeys: [] };
  serverRecords.forEach((record, index) => {
    const { headers, isPlaintext } = items[index]!;
    const text = texts[index];
    if (text) {
      const content = JSON.parse(text);
      content.data = restoreDefaults(String((headers.at(-1) ?? record).type), content.data);
      const incoming = buildRecord(record, wrapLoser(headers, content));
      incoming.mediaIds = record.mediaIds?.filter(id => text.includes(id));
      if (headers.length === 0 && Object.keys(content).length === 1) {
        incoming.dataJson = text.slice(text.indexOf(':') + 1, -1);
      }
      result.records.push(incoming);
    } else if (isPlaintext && context.account.acceptsPlaintext()) {
      result.records.push({ ...buildRecord(record, record), isPlaintext });
    } else {
      result.damagedKeys.push(formatRecordKey(record));
    }
  });
  return result;
}

export async function encodeFile(
  context: SyncContext,
  mediaId: string,
  bytes: Uint8Array,
): Promise<Uint8Array> {
  return encryptBytes(await loadEncryption(context), formatFileContext(mediaId), bytes);
}

/** Resolves to null when the file fails to decrypt. */
export async function decodeFile(
  context: SyncContext,
  mediaId: string,
  bytes: Uint8Array,
): Promise<Uint8Array | null> {
  return decryptBytes(await loadEncryption(context), formatFileContext(mediaId), bytes);
}

async function loadEncryption({ account, loadCipher }: SyncContext): Promise<Encryption> {
  return { key: account.getAccountKey(), cipher: await loadCipher() };
}

function formatFileContext(mediaId: string): string {
  return `file/${mediaId.toLowerCase()}`;
}

/** Binds a ciphertext to its version. A valid version is shorter than the limit that HKDF needs. */
function formatContext({ type, id, versionId, updatedAt }: Fields, deleted = false): string {
  return JSON.stringify([type, id, versionId, updatedAt, deleted]).slice(0, MAX_CONTEXT_LENGTH);
}

/**
 * Splits a conflict's `data` into the loser's content and the readable headers around it. There is
 * more than one header when the loser is itself a conflict.
 */
function unwrapLoser(loser: unknown): { headers: Fields[]; content: Fields } {
  const { type, id, updatedAt, versionId, ...content } = Object(loser);
  const inner = type === 'conflict' ? unwrapLoser(content.data) : { headers: [], content };
  return { ...inner, headers: [{ type, id, updatedAt, versionId }, ...inner.headers] };
}

function wrapLoser(headers: Fields[], content: Fields): Fields {
  return headers.reduceRight((inner, header) => ({ data: { ...header, ...inner } }), content);
}

function buildRecord(record: ServerRecord, content: Fields): IncomingRecord {
  const { type, id, updatedAt, versionId, ancestors, revision, deleted, changedAt } = record;
  return {
    type,
    id,
    updatedAt,
    versionId,
    ancestors,
    revision,
    deleted,
    changedAt,
    data: content.data as Fields,
    stamps: content.stamps ? optionalStampsSchema.parse(content.stamps) : undefined,
  };
}
