import { WEB_SECURITY_HEADERS } from '@stopfolio/core/api/webSecurityHeaders';
import express from 'express';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { createWebRouter } from './create-web-router';

const webDirectory = mkdtempSync(join(tmpdir(), '.stopfolio-web-'));
const client = supertest(express().use(createWebRouter(webDirectory)));

beforeAll(() => {
  mkdirSync(join(webDirectory, 'assets'));
  writeFileSync(join(webDirectory, 'index.html'), 'app');
  writeFileSync(join(webDirectory, 'assets/main-1a2b.js'), 'script');
});

afterAll(() => rmSync(webDirectory, { recursive: true }));

test.each(['/', '/trips/1/budget'])(
  'serves the app at %s, revalidated and confined',
  async path => {
    const { headers, text } = await client.get(path);
    expect([text, headers['cache-control']]).toEqual(['app', 'public, max-age=0']);
    expect(headers['content-security-policy']).toBe(
      WEB_SECURITY_HEADERS['Content-Security-Policy'],
    );
  },
);

test('lets browsers keep hashed assets', async () => {
  await client.get('/assets/main-1a2b.js').expect('Cache-Control', /immutable/);
});

test.each(['/assets/old-9z9z.js', '/sync/unknown'])(
  'does not answer %s with the app',
  async path => {
    await client.get(path).expect(404);
  },
);
