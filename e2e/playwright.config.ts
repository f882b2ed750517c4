import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: '.',
  projects: [
    { name: 'chromium', testIgnore: ['phones/*', 'firefox/*'] },
    { name: 'firefox', testDir: 'firefox' },
    { name: 'phones', testDir: 'phones' },
  ],
  outputDir: 'test-results',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: '75%',
  retries: process.env.CI ? 2 : 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
});
