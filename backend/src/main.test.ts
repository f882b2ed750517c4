import {
  createAccountFixture,
  createDataFixture,
  createRecordFixture,
  createRegistrationFixture,
} from '@stopfolio/dev/sync/apiFixtures';
import { createTestDatabase, runSql } from '@stopfolio/dev/sync/createTestDatabase';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import supertest from 'supertest';
import { parseEnvironment, serverEnvironmentSchema } from './config/environment';
import { openPersistence } from './database/open-persistence';

let database;
let environment;

function spawnEntryPoint(fileName, parameters = [], overrides = {}) {
  const child = spawn(
    process.execPath,
    ['-r', '@swc-node/register', `src/${fileName}`, ...parameters],
    {
      cwd: join(__dirname, '..'),
      env: { ...process.env, ...environment, ...overrides },
    },
  );
  let output = '';
  [child.stdout, child.stderr].forEach(stream => stream.on('data', chunk => (output += chunk)));
  return { child, completion: once(child, 'close').then(([exitCode]) => ({ exitCode, output })) };
}

beforeAll(async () => {
  database = await createTestDatabase();
  environment = {
    DATABASE_URL: database.databaseUrl,
    JWT_SECRET: 'the secret of this test suite, 0123456789',
    MEDIA_DIRECTORY: database.mediaDirectory,
    HOST: '127.0.0.1',
    PORT: '0',
  };
});

afterAll(() => database.dropDatabase());

describe('configuration', () => {
  test('missing or weak values stop the server with one line', async () => {
    const { completion } = spawnEntryPoint('main.ts', [], {
      DATABASE_URL: ' ',
      JWT_SECRET: 'hunter2',
    });
    expect(await completion).toEqual({
      exitCode: 1,
      output:
        'Invalid configuration: DATABASE_URL must be set; JWT_SECRET must be at least 32 random characters (openssl rand -hex 32)\n',
    });
  });

  test.each([
    ['JWT_SECRET', 'secret'.repeat(10)],
    ['DATABASE_URL', 'mysql://localhost/trips'],
    ['MEDIA_DIRECTORY', ''],
    ['PORT', 'http'],
    ['ACCOUNT_LIMIT_MB', '5 GB'],
    ['INVITATION_CODE', '1-2-3-4-5'],
    ['PRO_FOR_ALL_ACCOUNTS', 'everyone'],
    ['APPLE_ROOT_CERTIFICATE_FILE', 'package.json'],
    ['GOOGLE_PLAY_PUBLIC_KEY', 'AAAA'],
  ])('refuses %s=%s', (name, value) => {
    expect(() =>
      parseEnvironment(serverEnvironmentSchema, { ...environment, [name]: value }),
    ).toThrow(name);
  });

  test('names the storage that cannot be opened', async () => {
    const { databaseUrl, mediaDirectory } = database;
    await expect(openPersistence(databaseUrl, __filename)).rejects.toThrow(/^MEDIA_DIRECTORY .*$/);
    const absentUrl = databaseUrl.replace('stopfolio_test', 'stopfolio_absent');
    await expect(openPersistence(absentUrl, mediaDirectory)).rejects.toThrow(
      /^DATABASE_URL .*stopfolio_absent.*$/,
    );
  });
});

describe('the production entry point', () => {
  let server;
  let origin;
  let account;

  beforeAll(async () => {
    server = spawnEntryPoint('main.ts');
    [origin] = /http:\S+/.exec(await once(server.child.stdout, 'data'));
    account = await createAccountFixture(origin);
  });

  afterAll(() => server.child.kill('SIGKILL'));

  test('serves health and OpenAPI, and nothing of the development server', async () => {
    const client = supertest(origin);
    await client.get('/health').expect(200, { status: 'ok' });
    await client.get('/docs').expect(200, /Stopfolio API/);
    const { body } = await client.get('/docs/openapi.json').expect(200);
    expect(Object.keys(body.paths)).toEqual(
      expect.arrayContaining(['/sync/push', '/sync/pull', '/media/{id}']),
    );
    await client.put('/dev/switches').send({}).expect(404);
    await client.get('/rates').expect(503, /provider_not_configured/);
    expect(await runSql(database.databaseUrl, 'SELECT email FROM accounts')).toEqual([
      { email: account.email },
    ]);
  });

  test('grant-pro grants and revokes Pro', async () => {
    for (const [options, pro] of [
      [[], true],
      [['--revoke'], false],
    ]) {
      const { completion } = spawnEntryPoint('grant-pro.ts', [
        account.email.toUpperCase(),
        ...options,
      ]);
      expect(await completion).toMatchObject({ exitCode: 0 });
      expect((await account.agent.get('/account/entitlement')).body).toMatchObject({ pro });
    }
  });

  test('logs a database error with no address, token, query text or record content', async () => {
    await runSql(
      database.databaseUrl,
      'ALTER TABLE records ADD CHECK (false); ALTER TABLE accounts ADD CHECK (false) NOT VALID',
    );
    const records = [createRecordFixture({ data: createDataFixture('confidential') })];
    const { text } = await account.agent
      .post('/sync/push?q=confidential')
      .send({ records })
      .expect(500);
    await account.agent
      .post('/auth/register')
      .send({ ...(await createRegistrationFixture()), email: 'confidential@example.com' })
      .expect(500);
    await account.agent.post('/auth/login').type('json').send('{confidential').expect(400);
    server.child.kill('SIGTERM');
    const log = (await server.completion).output.replace(origin, '') + text;
    expect(log).toContain('DatabaseError (23514)');
    for (const secret of ['confidential', '127.0.0.1', account.accountId, account.accessToken]) {
      expect(log).not.toContain(secret);
    }
  });
});
