import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import type { ScannedCode } from '../../app/device/camera';

// By default the library fetches its WebAssembly from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

/** Prefers a serial to the product code printed next to it, as the iOS scanner does. */
async function readCode(
  source: CanvasImageSource,
  width: number,
  height: number,
): Promise<ScannedCode | null> {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) {
    throw new Error('OffscreenCanvas returned no 2D context.');
  }
  // Transparent pixels would be read as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(source, 0, 0);

  const results = await readBarcodes(context.getImageData(0, 0, width, height));
  const codes = results.map(({ text, symbology }) => ({
    text,
    isProductCode: symbology === 'EANUPC',
  }));
  return codes.find(code => !code.isProductCode) ?? codes[0] ?? null;
}

export function readCodeFromVideo(
  video: HTMLVideoElement,
): Promise<ScannedCode | null> {
  return readCode(video, video.videoWidth, video.videoHeight);
}

export async function readCodeFromPicture(
  picture: File,
): Promise<ScannedCode | null> {
  const bitmap = await createImageBitmap(picture);
  return readCode(bitmap, bitmap.width, bitmap.height);
}
