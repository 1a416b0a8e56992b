import path from 'node:path';
import sharp from 'sharp';
import {
  BRAND_MARK_PATH,
  BRAND_MARK_VIEW_BOX,
} from '../app/assets/brand-mark-path';
import { PALETTES } from '../app/theme/palette';

const CATALOG_DIRECTORY = path.resolve('ios/Kitwarden/Images.xcassets');
const ICON_PIXELS = 1024;
const ICON_MARK_PIXELS = 680;
const LAUNCH_MARK_POINTS = 72;
const SCREEN_SCALES = [2, 3];

// The App Store requires an opaque default icon. iOS draws its own background
// behind the dark icon, and colours the greyscale tinted one.
const ICONS = [
  {
    appearance: 'light',
    color: '#ffffff',
    background: PALETTES.light.primaryFill,
  },
  { appearance: 'dark', color: PALETTES.dark.accent, background: null },
  { appearance: 'tinted', color: '#ffffff', background: '#000000' },
];

const LAUNCH_MARKS = [
  { appearance: 'light', color: PALETTES.light.accent },
  { appearance: 'dark', color: PALETTES.dark.accent },
];

function createMarkSvg(
  imagePixels: number,
  markPixels: number,
  color: string,
): Buffer {
  const offset = (imagePixels - markPixels) / 2;
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${imagePixels}" height="${imagePixels}">
      <svg x="${offset}" y="${offset}" width="${markPixels}" height="${markPixels}" viewBox="${BRAND_MARK_VIEW_BOX}">
        <path d="${BRAND_MARK_PATH}" fill="${color}" fill-rule="evenodd" />
      </svg>
    </svg>
  `);
}

async function renderImages(): Promise<void> {
  for (const { appearance, color, background } of ICONS) {
    await sharp(createMarkSvg(ICON_PIXELS, ICON_MARK_PIXELS, color))
      .flatten(background ? { background } : false)
      .toFile(`${CATALOG_DIRECTORY}/AppIcon.appiconset/${appearance}.png`);
  }

  for (const { appearance, color } of LAUNCH_MARKS) {
    for (const scale of SCREEN_SCALES) {
      const pixels = LAUNCH_MARK_POINTS * scale;
      await sharp(createMarkSvg(pixels, pixels, color)).toFile(
        `${CATALOG_DIRECTORY}/LaunchMark.imageset/${appearance}@${scale}x.png`,
      );
    }
  }
}

renderImages();
