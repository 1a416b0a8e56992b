import axe from 'axe-core';
import { IPAD, SMALL_PHONE } from './support/app-driver';
import { expect, test } from './support/app-fixtures';
import {
  createTourGuide,
  seedTour,
  TOURS,
  waitUntilSettled,
} from './support/screen-tour';

const VARIANTS = {
  'a small phone in Hungarian': {
    viewport: SMALL_PHONE,
    colorScheme: 'light',
    language: 'hu',
  },
  'a dark iPad in English': {
    viewport: IPAD,
    colorScheme: 'dark',
    language: 'en',
  },
};

async function findSeriousViolations(page) {
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 260)}`),
    );
}

for (const [variantName, options] of Object.entries(VARIANTS)) {
  for (const [tourName, runTour] of Object.entries(TOURS)) {
    test(`${tourName} has no serious accessibility violation on ${variantName}`, async ({
      server,
      openApp,
    }) => {
      const tourData = await seedTour(server);
      const app = await openApp(null, options);
      await app.page.evaluate(axe.source);

      const guide = createTourGuide(app, async screenName => {
        await waitUntilSettled(app.page);
        expect
          .soft(await findSeriousViolations(app.page), screenName)
          .toEqual([]);
      });
      await runTour(guide, tourData);
    });
  }
}
