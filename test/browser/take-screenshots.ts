import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { launchChromium } from '../../dev/chromium';
import { buildPreview, startPreview } from '../../dev/preview-server';
import { SAMPLE_ACCOUNTS } from '../../dev/samples/sample-accounts';
import { startTestServer } from '../support/test-server';
import { IPAD, launchApp, PHONE, SMALL_PHONE } from './support/app-driver';
import {
  createScreenVisitor,
  seedScenarioData,
  SCREEN_SCENARIOS,
  waitUntilSettled,
} from './support/screen-scenarios';

// Usage: npm run screenshots -- [variant ...], where a variant is like 320-dark-hu.
// Every screen is saved in OUTPUT_DIRECTORY. Without arguments, the docs are updated too.

const OUTPUT_DIRECTORY = 'build/screenshots';
const DOC_IMAGES = {
  'docs/images/phone.png': [
    '390-dark-en/gear-list',
    '390-dark-en/item',
    '390-light-en/check-flagged',
    '390-light-en/thread',
  ],
  'docs/images/ipad.png': ['1180-light-hu/item'],
};

async function captureVariant(browser, variant) {
  const [width, colorScheme, language] = variant.split('-');
  const viewport = [SMALL_PHONE, PHONE, IPAD].find(
    size => size.width === Number(width),
  );
  const server = await startTestServer();
  const preview = await startPreview({
    apiUrl: server.url,
    port: 0,
    isPrebuilt: true,
  });
  try {
    const scenarioData = await seedScenarioData(
      server,
      SAMPLE_ACCOUNTS[0].email,
    );
    for (const runScenario of Object.values(SCREEN_SCENARIOS)) {
      const app = await launchApp(browser, preview.url, {
        viewport,
        colorScheme,
        language,
        deviceScaleFactor: 2,
      });
      const visitor = createScreenVisitor(app, async name => {
        await waitUntilSettled(app.page);
        await app.page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${variant}/${name}.png`,
        });
      });
      // Mails pending notices, whose banners would cover the screens.
      await server.runJobs();
      await runScenario(visitor, scenarioData);
      await app.context.close();
    }
  } finally {
    await preview.stop();
    await server.stop();
  }
}

async function writeDocImages() {
  for (const [outputPath, names] of Object.entries(DOC_IMAGES)) {
    const inputs = names.map(name => `${OUTPUT_DIRECTORY}/${name}.png`);
    const image =
      inputs.length > 1
        ? sharp(inputs, {
            join: { across: inputs.length, shim: 24, background: '#8b8f8b' },
          })
        : sharp(inputs[0]);
    await image.png({ palette: true }).toFile(outputPath);
  }
}

async function takeScreenshots() {
  const { positionals } = parseArgs({ allowPositionals: true });
  const docVariants = new Set(
    Object.values(DOC_IMAGES).flatMap(names =>
      names.map(name => name.split('/')[0]),
    ),
  );
  await buildPreview();
  const browser = await launchChromium();
  try {
    await Promise.all(
      (positionals.length > 0 ? positionals : [...docVariants]).map(variant =>
        captureVariant(browser, variant),
      ),
    );
  } finally {
    await browser.close();
  }
  if (positionals.length === 0) {
    await writeDocImages();
  }
}

takeScreenshots();
