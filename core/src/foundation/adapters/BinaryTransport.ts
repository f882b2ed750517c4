/** How `XMLHttpRequest` carries the bytes of a file. */
export interface BinaryTransport {
  encodeBody(bytes: Uint8Array): object;
  responseType: 'arraybuffer' | 'blob';
  decodeResponse(response: unknown): Promise<Uint8Array>;
}

export const ARRAY_BUFFER_TRANSPORT: BinaryTransport = {
  // axios sends a view's whole backing buffer, so the bytes are copied to an exact one.
  encodeBody: bytes => new Uint8Array(bytes).buffer,
  responseType: 'arraybuffer',
  decodeResponse: async response => new Uint8Array(response as ArrayBuffer),
};
