import { defineConfig } from '@playwright/test';

export default defineConfig({
  forbidOnly: true,
  fullyParallel: true,
  reporter: 'dot',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  projects: [
    { name: 'api', testDir: 'test/api' },
    { name: 'faults', testDir: 'test/faults' },
    { name: 'sync', testDir: 'test/sync' },
    {
      name: 'browser',
      testDir: 'test/browser',
      use: { actionTimeout: 15_000 },
    },
  ],
});
