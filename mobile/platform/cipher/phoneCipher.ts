import { KEY_BYTE_COUNT } from '@stopfolio/core/foundation/adapters/Cipher';
import { concatenateBytes } from '@stopfolio/core/foundation/concatenateBytes';
import QuickCrypto from 'react-native-quick-crypto';
import { createOpenSslCipher } from './createOpenSslCipher';

export const phoneCipher = createOpenSslCipher({
  ...QuickCrypto,
  createKeyDeriver: key => context =>
    QuickCrypto.hkdfSync('sha256', key, new Uint8Array(), context, KEY_BYTE_COUNT),
  concatenateBytes,
  parseBase64: text => new Uint8Array(QuickCrypto.stringToBuffer(text, 'base64')),
  formatBytes: (bytes, encoding) =>
    QuickCrypto.bufferToString(QuickCrypto.toArrayBuffer(bytes), encoding),
});
