import { test as setup } from '@playwright/test';
import { launchChromium } from '../../dev/chromium';
import { buildPreview } from '../../dev/preview-server';

setup('build the preview', async () => {
  // A missing Chromium fails once here, and not in every browser test.
  const browser = await launchChromium();
  await browser.close();
  await buildPreview();
});
