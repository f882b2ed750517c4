import type { BinaryTransport } from '@stopfolio/core/foundation/adapters/BinaryTransport';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

/** React Native converts an `ArrayBuffer` to and from Base64 in JavaScript, and these forms natively. */
export const phoneBinaryTransport: BinaryTransport = {
  encodeBody: bytes => ({ base64: fromByteArray(bytes) }),
  responseType: 'blob',
  async decodeResponse(response) {
    const blob = response as Blob & { close(): void };
    const reader = new FileReader();
    try {
      await new Promise((resolve, reject) => {
        reader.onload = resolve;
        reader.onerror = () => reject(reader.error);
        reader.readAsDataURL(blob);
      });
    } finally {
      blob.close();
    }
    const dataUrl = String(reader.result);
    return toByteArray(dataUrl.slice(dataUrl.indexOf(',') + 1));
  },
};
