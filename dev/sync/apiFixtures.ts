import { hashToken } from '@stopfolio/backend/src/auth/secrets';
import type { RegistrationRequest, Tokens } from '@stopfolio/core/account/accountProtocol';
import type { Credentials } from '@stopfolio/core/account/accountSchemas';
import { BASE64_CIPHERTEXT_PREFIX, CIPHERTEXT_PREFIX } from '@stopfolio/core/sync/ciphertext';
import {
  KEY_ID_HEADER,
  type PullResponse,
  type PushedRecord,
  type PushResponse,
} from '@stopfolio/core/sync/protocol';
import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { cheapCipher } from '../fakes/nodeCipher';
import { createRegistration } from '../server/createRegistration';

export interface AccountFixture extends Credentials, RegistrationRequest, Tokens {
  accountId: string;
  keyId: string;
  /** That of the password. */
  authKey: string;
  /** Sends the account's access token. */
  agent: supertest.Agent;
  pushRecords(records: unknown[], checkpoint?: number): Promise<PushResponse>;
  pullRecords(since?: number, checkpoint?: number): Promise<PullResponse>;
  putMedia(mediaId: string, bytes: Buffer): supertest.Test;
}

export function createCredentials(): Credentials {
  return { email: `${randomUUID()}@example.com`, password: 'correct horse battery' };
}

export function createAgent(origin: string, accessToken: string, keyId: string): supertest.Agent {
  return supertest.agent(origin).auth(accessToken, { type: 'bearer' }).set(KEY_ID_HEADER, keyId);
}

/** Passes the server's check of the format. No device can decrypt it. */
export function createCiphertextFixture(content: string | Buffer): Buffer {
  return Buffer.concat([CIPHERTEXT_PREFIX, Buffer.from(content)]);
}

export function createDataFixture(text: string): string {
  return BASE64_CIPHERTEXT_PREFIX + text;
}

export function createRegistrationFixture(): Promise<RegistrationRequest> {
  return createRegistration(cheapCipher, createCredentials());
}

export async function createAccountFixture(
  origin: string,
  cipher = cheapCipher,
): Promise<AccountFixture> {
  const credentials = createCredentials();
  const registration = await createRegistration(cipher, credentials);
  const { body } = await supertest(origin).post('/auth/register').send(registration).expect(201);
  const keyId = hashToken(registration.keyProof);
  const agent = createAgent(origin, body.accessToken, keyId);
  return {
    ...credentials,
    ...registration,
    ...(body as Tokens),
    keyId,
    authKey: registration.passwordCredential.authKey,
    accountId: JSON.parse(Buffer.from(body.accessToken.split('.')[1], 'base64url').toString()).sub,
    agent,
    pushRecords: async (records, checkpoint = 0) =>
      (await agent.post('/sync/push').send({ records, checkpoint }).expect(200)).body,
    pullRecords: async (since = 0, checkpoint = 0) =>
      (await agent.get('/sync/pull').query({ since, checkpoint }).expect(200)).body,
    putMedia: (mediaId, bytes) => agent.put(`/media/${mediaId}`).type('bin').send(bytes),
  };
}

export function createRecordFixture(overrides: Partial<PushedRecord> = {}): PushedRecord {
  return {
    type: 'card',
    id: randomUUID(),
    updatedAt: '2027-05-01T10:00:00.000Z',
    versionId: randomUUID(),
    ancestors: [],
    revision: 0,
    deleted: false,
    data: createDataFixture('Hotel Sol'),
    ...overrides,
  };
}

/** A user's edit of `base`, made `delayMs` after it. */
export function createEditFixture(
  base: PushedRecord,
  overrides: Partial<PushedRecord> = {},
  delayMs = 1000,
): PushedRecord {
  return {
    ...base,
    updatedAt: new Date(Date.parse(base.updatedAt) + delayMs).toISOString(),
    versionId: randomUUID(),
    ancestors: [...base.ancestors, base.versionId],
    ...overrides,
  };
}
