import { recoverAccount, signIn } from '@stopfolio/core/account/joinAccount';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { nodeCipher } from '../fakes/nodeCipher';
import { setUpTestServer } from './startTestServer';
import { createDevice, listEnvelopes, syncDevices } from './TestDevice';

// accountUpgrade.test.ts covers release 1.0.0, which had no encryption.
describe.each(['2.0.0'])('a server written by release %s', release => {
  const directory = join(__dirname, '../fixtures/servers', release);
  const fixture = JSON.parse(readFileSync(join(directory, 'account.generated.json')));
  const { email, password, recoveryCode } = fixture;
  const server = setUpTestServer({ directory });

  test.each([
    ['password', device => signIn(device, { email, password })],
    [
      'recovery code',
      device => recoverAccount(device, { email, recoveryCode, newPassword: 'a new password' }),
    ],
  ])('gives a new device every record and byte for the %s', async (_, joinAccount) => {
    server.clock.timeMs = fixture.timeMs;
    const device = await createDevice(server.origin, nodeCipher);
    await joinAccount(device);
    await syncDevices(device);
    expect(await listEnvelopes(device)).toMatchObject(fixture.records);
    const hashes = [...device.fileStore.files].map(([id, bytes]) => [
      id,
      createHash('sha256').update(bytes).digest('hex'),
    ]);
    expect(Object.fromEntries(hashes)).toEqual(fixture.fileHashes);
  });
});
