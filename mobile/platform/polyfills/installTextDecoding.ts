// What the mail parser needs and Hermes lacks. The character tables are large, so the booking
// readers load this module on first use.
import { TextDecoder } from '@kayahr/text-encoding';
import { concatenateBytes } from '@stopfolio/core/foundation/concatenateBytes';

/** React Native's `Blob` refuses bytes. Any other content still gets the native class. */
const ByteBlob = new Proxy(Blob, {
  construct(NativeBlob, [parts, options]: [unknown[]?, object?]) {
    const chunks = parts?.map(part => (part instanceof ArrayBuffer ? new Uint8Array(part) : part));
    if (!chunks?.every((chunk): chunk is Uint8Array => ArrayBuffer.isView(chunk))) {
      return Reflect.construct(NativeBlob, [parts, options]);
    }
    const { buffer, length } = concatenateBytes(chunks);
    return { size: length, arrayBuffer: async () => buffer };
  },
});

Object.assign(globalThis, { TextDecoder, Blob: ByteBlob });
