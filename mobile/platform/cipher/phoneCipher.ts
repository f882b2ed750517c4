import QuickCrypto from 'react-native-quick-crypto';
import { createOpenSslCipher } from './createOpenSslCipher';

export const phoneCipher = createOpenSslCipher({
  ...QuickCrypto,
  parseBytes: (text, encoding) => new Uint8Array(QuickCrypto.stringToBuffer(text, encoding)),
  formatBytes: (bytes, encoding) =>
    QuickCrypto.bufferToString(QuickCrypto.toArrayBuffer(bytes), encoding),
});
