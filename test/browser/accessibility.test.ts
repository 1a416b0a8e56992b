import axe from 'axe-core';
import { IPAD, SMALL_PHONE } from './support/app-driver';
import { expect, test } from './support/app-fixtures';
import {
  createScreenVisitor,
  seedScenarioData,
  SCREEN_SCENARIOS,
  waitUntilSettled,
} from './support/screen-scenarios';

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
  for (const [scenarioName, runScenario] of Object.entries(SCREEN_SCENARIOS)) {
    test(`${scenarioName} has no serious accessibility violation on ${variantName}`, async ({
      server,
      openApp,
    }) => {
      const scenarioData = await seedScenarioData(server);
      const app = await openApp(null, options);
      await app.page.evaluate(axe.source);

      const visitor = createScreenVisitor(app, async screenName => {
        await waitUntilSettled(app.page);
        expect
          .soft(await findSeriousViolations(app.page), screenName)
          .toEqual([]);
      });
      await runScenario(visitor, scenarioData);
    });
  }
}
