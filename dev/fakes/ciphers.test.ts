import { browserCipher } from '@stopfolio/frontend/src/adapters/cipher/browserCipher';
import { nodeCipher } from './nodeCipher';

const key = new Uint8Array(32).fill(7);
const text = '{"title":"Wrocław to 金沢 🧳"}';

describe.each([
  ['phone', nodeCipher, browserCipher],
  ['browser', browserCipher, nodeCipher],
])('what the %s encrypts', (_name, writer, reader) => {
  test('the other decrypts, and only unchanged and in its context', async () => {
    const [ciphertext] = await writer.encryptTexts(key, [{ context: 'a', text }]);
    const variants = [ciphertext, ciphertext.slice(4), ciphertext.slice(0, -5), 'AAAA', '', '?'];
    expect(
      await reader.decryptTexts(
        key,
        variants.map(variant => ({ context: 'a', text: variant })),
      ),
    ).toEqual([text, null, null, null, null, null]);
    expect(await reader.decryptTexts(key, [{ context: 'b', text: ciphertext }])).toEqual([null]);
  });

  test('holds only the bytes of a view, under a new nonce each time', async () => {
    const view = Uint8Array.of(1, 2, 3, 4).subarray(1, 3);
    const ciphertext = await writer.encryptBytes(key, 'a', view);
    expect(await reader.decryptBytes(key, 'a', ciphertext)).toEqual(Uint8Array.of(2, 3));
    expect(await writer.encryptBytes(key, 'a', view)).not.toEqual(ciphertext);
  });
});
