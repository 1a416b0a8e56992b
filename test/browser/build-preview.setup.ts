import { test as setup } from '@playwright/test';
import { findChromium } from '../../dev/chromium';
import { buildPreview } from '../../dev/preview-server';

setup('build the preview', async () => {
  // Fails once here, and not in every browser test.
  findChromium();
  await buildPreview();
});
