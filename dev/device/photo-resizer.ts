import { MAX_PHOTO_EDGE_PIXELS } from '@kitwarden/contract/limits';

const JPEG_QUALITY = 0.8;

/**
 * Re-encodes `file` upright, without metadata. A format that the browser cannot
 * decode, such as HEIC, is returned unchanged so that the refusal can name it.
 */
export async function resizePhoto(file: File): Promise<File> {
  const bitmap = await createImageBitmap(file).catch(() => null);
  if (!bitmap) {
    return file;
  }

  const longEdge = Math.max(bitmap.width, bitmap.height);
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / longEdge);
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();

  const isPng = file.type === 'image/png';
  const type = isPng ? 'image/png' : 'image/jpeg';
  const name = isPng ? file.name : file.name.replace(/(\.\w+)?$/, '.jpg');
  const blob = await canvas.convertToBlob({ type, quality: JPEG_QUALITY });
  return new File([blob], name, { type });
}
