// Signs purchases as the App Store and Google Play do, with keys generated for one test run.
import type { PurchaseProof } from '@stopfolio/core/foundation/adapters/Billing';
import { generateKeyPairSync, sign, type KeyObject } from 'node:crypto';

const TAGS = {
  boolean: 0x01,
  integer: 0x02,
  bitString: 0x03,
  octetString: 0x04,
  null: 0x05,
  objectId: 0x06,
  utf8String: 0x0c,
  time: 0x18,
  sequence: 0x30,
  set: 0x31,
  version: 0xa0,
  extensions: 0xa3,
};
const COMMON_NAME_ID = '2.5.4.3';
const BASIC_CONSTRAINTS_ID = '2.5.29.19';
const ECDSA_WITH_SHA256_ID = '1.2.840.10045.4.3.2';

export interface TestCertificate {
  name: string;
  der: Buffer;
  privateKey: KeyObject;
}

export interface CertificateOptions {
  name: string;
  /** Without it, the certificate signs itself. */
  issuer?: TestCertificate;
  isAuthority?: boolean;
  extensionId?: string;
  expiryYear?: number;
}

function encodeElement(tag: keyof typeof TAGS, ...parts: (Buffer | number[])[]): Buffer {
  const content = Buffer.concat(parts.map(part => Buffer.from(part)));
  const { length } = content;
  const longLength = length < 0x100 ? [0x81, length] : [0x82, length >> 8, length & 0xff];
  return Buffer.from([TAGS[tag], ...(length < 0x80 ? [length] : longLength), ...content]);
}

function encodeObjectId(objectId: string): Buffer {
  const [first = 0, second = 0, ...arcs] = objectId.split('.').map(Number);
  const encodeArc = (arc: number, flag = 0): number[] => [
    ...(arc < 0x80 ? [] : encodeArc(arc >> 7, 0x80)),
    flag | (arc & 0x7f),
  ];
  return encodeElement('objectId', [40 * first + second, ...arcs.flatMap(arc => encodeArc(arc))]);
}

const encodeSequence = (...parts: Buffer[]): Buffer => encodeElement('sequence', ...parts);
const encodeYear = (year: number): Buffer =>
  encodeElement('time', Buffer.from(`${year}0101000000Z`));
const encodeExtension = (id: string, value: Buffer): Buffer =>
  encodeSequence(encodeObjectId(id), encodeElement('octetString', value));

function encodeName(name: string): Buffer {
  const value = encodeElement('utf8String', Buffer.from(name));
  return encodeSequence(
    encodeElement('set', encodeSequence(encodeObjectId(COMMON_NAME_ID), value)),
  );
}

export function createCertificate(options: CertificateOptions): TestCertificate {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const {
    name,
    issuer = { name, privateKey },
    isAuthority,
    extensionId,
    expiryYear = 2099,
  } = options;
  const algorithm = encodeSequence(encodeObjectId(ECDSA_WITH_SHA256_ID));
  const constraints = isAuthority ? [encodeElement('boolean', [0xff])] : [];
  const extensions = [
    encodeExtension(BASIC_CONSTRAINTS_ID, encodeSequence(...constraints)),
    ...(extensionId ? [encodeExtension(extensionId, encodeElement('null'))] : []),
  ];
  const body = encodeSequence(
    encodeElement('version', encodeElement('integer', [2])),
    encodeElement('integer', [1]),
    algorithm,
    encodeName(issuer.name),
    encodeSequence(encodeYear(2000), encodeYear(expiryYear)),
    encodeName(name),
    publicKey.export({ type: 'spki', format: 'der' }),
    encodeElement('extensions', encodeSequence(...extensions)),
  );
  const signature = encodeElement('bitString', [0], sign('sha256', body, issuer.privateKey));
  return { name, privateKey, der: encodeSequence(body, algorithm, signature) };
}

/** `chain` begins with the signer's certificate. */
export function signAppStoreTransaction(
  transaction: object,
  chain: [TestCertificate, ...TestCertificate[]],
): PurchaseProof {
  const header = { alg: 'ES256', x5c: chain.map(({ der }) => der.toString('base64')) };
  const content = [header, transaction]
    .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const key = { key: chain[0].privateKey, dsaEncoding: 'ieee-p1363' } as const;
  const signature = sign('sha256', Buffer.from(content), key).toString('base64url');
  return { store: 'appStore', signedData: `${content}.${signature}` };
}

export function signGooglePlayPurchase(purchase: object, privateKey: KeyObject): PurchaseProof {
  const signedData = JSON.stringify(purchase);
  const signature = sign('sha1', Buffer.from(signedData), privateKey).toString('base64');
  return { store: 'googlePlay', signedData, signature };
}
