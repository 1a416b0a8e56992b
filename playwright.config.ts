import { defineConfig } from '@playwright/test';

export default defineConfig({
  forbidOnly: true,
  fullyParallel: true,
  // Each worker runs servers of its own, and PostgreSQL allows 100 connections by default.
  workers: 3,
  reporter: 'dot',
  timeout: 180_000,
  expect: { timeout: 60_000 },
  projects: [
    { name: 'api', testDir: 'test/api' },
    { name: 'faults', testDir: 'test/faults' },
    { name: 'sync', testDir: 'test/sync' },
    { name: 'preview', testDir: 'test/browser', testMatch: '*.setup.ts' },
    { name: 'browser', testDir: 'test/browser', dependencies: ['preview'] },
  ],
});
