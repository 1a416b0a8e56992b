import { findChromium } from '../../../dev/chromium';
import { startPreview } from '../../../dev/preview-server';
import { expect, test as serverTest } from '../../support/server-fixtures';
import { launchApp } from './app-driver';

export { expect };

export const test = serverTest.extend({
  launchOptions: [
    ({}, provide) => provide({ executablePath: findChromium() }),
    { scope: 'worker' },
  ],
  preview: [
    async ({ workerServer }, provide) => {
      const preview = await startPreview({
        apiUrl: workerServer.url,
        port: 0,
        isPrebuilt: true,
      });
      await provide(preview);
      await preview.stop();
    },
    { scope: 'worker' },
  ],
  /** Opens the app on a new device, signed in as `user` if one is given. A logged error fails the test. */
  openApp: async ({ browser, preview, server }, provide) => {
    const apps = [];
    await provide(async (user, options) => {
      // Mails the notices of a test's setup, whose banners would cover the header.
      await server.runJobs();
      const app = await launchApp(browser, preview.url, options);
      apps.push(app);
      if (user) {
        await app.signIn(server.mailbox, user.email);
        await app.page.getByRole('tablist').waitFor();
      }
      return app;
    });
    for (const app of apps) {
      await app.context.unrouteAll({ behavior: 'ignoreErrors' });
      await app.context.close();
    }
    expect(apps.flatMap(app => app.loggedErrors)).toEqual([]);
  },
});
