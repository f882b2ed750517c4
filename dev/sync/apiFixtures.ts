import type { Credentials, TokensWithRecoveryCode } from '@stopfolio/core/account/accountSchemas';
import type { PullResponse, PushedRecord, PushResponse } from '@stopfolio/core/sync/protocol';
import { randomUUID } from 'node:crypto';
import supertest from 'supertest';

export interface AccountFixture extends Credentials, TokensWithRecoveryCode {
  accountId: string;
  /** Sends the account's access token. */
  agent: supertest.Agent;
  pushRecords(records: unknown[], checkpoint?: number): Promise<PushResponse>;
  pullRecords(since?: number, checkpoint?: number): Promise<PullResponse>;
  putMedia(mediaId: string, bytes: Buffer): supertest.Test;
}

export function createCredentials(): Credentials {
  return { email: `${randomUUID()}@example.com`, password: 'correct horse battery' };
}

export function createAgent(origin: string, accessToken: string): supertest.Agent {
  return supertest.agent(origin).auth(accessToken, { type: 'bearer' });
}

export async function createAccountFixture(origin: string): Promise<AccountFixture> {
  const credentials = createCredentials();
  const { body } = await supertest(origin).post('/auth/register').send(credentials).expect(201);
  const agent = createAgent(origin, body.accessToken);
  return {
    ...credentials,
    ...(body as TokensWithRecoveryCode),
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
    data: { title: 'Hotel Sol' },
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
