import type { X509Certificate } from 'node:crypto';

const EXTENSIONS_TAG = 0xa3;
const LONG_LENGTH_FLAG = 0x80;

interface DerElement {
  tag: number;
  content: Buffer;
}

/** The DER content of each extension's object identifier, in hex. Node does not expose them. */
export function listExtensionIds(certificate: X509Certificate): string[] {
  const [signedCertificate] = readElements(certificate.raw);
  const [body] = readElements(signedCertificate?.content);
  const field = readElements(body?.content).find(({ tag }) => tag === EXTENSIONS_TAG);
  const [extensions] = readElements(field?.content);
  return readElements(extensions?.content).flatMap(
    ({ content }) => readElements(content)[0]?.content.toString('hex') ?? [],
  );
}

/** `bytes` is well-formed, because OpenSSL has parsed the certificate. */
function readElements(bytes: Buffer = Buffer.alloc(0)): DerElement[] {
  const elements: DerElement[] = [];
  for (let offset = 0; offset < bytes.length;) {
    const lengthByte = bytes.readUInt8(offset + 1);
    const lengthSize = lengthByte > LONG_LENGTH_FLAG ? lengthByte - LONG_LENGTH_FLAG : 0;
    const start = offset + 2 + lengthSize;
    const end = start + (lengthSize > 0 ? bytes.readUIntBE(offset + 2, lengthSize) : lengthByte);
    elements.push({ tag: bytes.readUInt8(offset), content: bytes.subarray(start, end) });
    offset = end;
  }
  return elements;
}
