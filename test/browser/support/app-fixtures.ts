import { accountRoutes } from '@kitwarden/contract/routes/accounts';
import { launchChromium } from '../../../dev/chromium';
import { startPreview } from '../../../dev/preview-server';
import { createSession } from '../../../server/auth/sessions';
import { expect, test as serverTest } from '../../support/server-fixtures';
import { launchApp } from './app-driver';

export { expect };

async function createDeviceSession({ context, clock }, user) {
  return {
    token: await createSession(context.db, user.id, clock.getNow()),
    user: await user.callRoute(accountRoutes.getUser),
  };
}

export const test = serverTest.extend({
  browser: [
    async ({}, provide) => {
      const browser = await launchChromium();
      await provide(browser);
      await browser.close();
    },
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
  /** Signs in through the screens with a mailed code, which takes longer than a stored session. */
  usesMailedCode: [false, { option: true }],
  /** Opens the app on a new device, signed in as `user` if one is given. A logged error fails the test. */
  openApp: async ({ browser, preview, server, usesMailedCode }, provide) => {
    const apps = [];
    await provide(async (user, options) => {
      // Mails the notices of a test's setup, whose banners would cover the header.
      await server.runJobs();
      const session =
        user && !usesMailedCode && (await createDeviceSession(server, user));
      const app = await launchApp(browser, preview.url, {
        ...options,
        session,
      });
      apps.push(app);
      if (user && usesMailedCode) {
        await app.signIn(server.mailbox, user.email);
      }
      await app.page.getByRole(user ? 'tablist' : 'textbox').waitFor();
      return app;
    });
    for (const app of apps) {
      await app.context.unrouteAll({ behavior: 'ignoreErrors' });
      await app.context.close();
    }
    expect(apps.flatMap(app => app.loggedErrors)).toEqual([]);
  },
});
