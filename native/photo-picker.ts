import { MAX_PHOTO_EDGE_PIXELS } from '@kitwarden/contract/limits';
import dayjs from 'dayjs';
import {
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import type { PickedFile } from '../app/device/file-picker';
import { getExtension } from './file-system';
import { importPickedFile } from './picked-file';

// The library resizes only when given both limits. A quality below 1 makes it
// re-encode small photos too, which converts HEIC and drops the GPS position.
const RESIZE_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_EDGE_PIXELS,
  maxHeight: MAX_PHOTO_EDGE_PIXELS,
  quality: 0.8,
};

/** The library resolves on failure too. A cancelled response has no assets. */
function getAssets({
  assets = [],
  errorCode,
  errorMessage,
}: ImagePickerResponse): Asset[] {
  if (errorCode) {
    throw new Error(
      errorMessage ?? `The image picker failed with errorCode "${errorCode}".`,
    );
  }
  return assets;
}

async function importAsset(
  { uri }: Asset,
  mime: string | null,
): Promise<PickedFile> {
  if (!uri) {
    throw new Error('The image picker returned an asset without a uri.');
  }
  // The asset's own fileName is a UUID.
  const name = `IMG_${dayjs().format('YYYYMMDD_HHmmss')}${getExtension(uri)}`;
  return importPickedFile(uri, name, mime);
}

function importResizedAsset(asset: Asset): Promise<PickedFile> {
  const mime = asset.type === 'image/jpg' ? 'image/jpeg' : asset.type;
  return importAsset(asset, mime ?? null);
}

export async function takePhoto(): Promise<PickedFile | null> {
  const [asset] = getAssets(
    await launchCamera({ ...RESIZE_OPTIONS, presentationStyle: 'fullScreen' }),
  );
  return asset ? importResizedAsset(asset) : null;
}

export async function pickPhotos(maxCount: number): Promise<PickedFile[]> {
  const assets = getAssets(
    await launchImageLibrary({ ...RESIZE_OPTIONS, selectionLimit: maxCount }),
  );
  return Promise.all(assets.map(importResizedAsset));
}

export async function pickOriginalPhoto(): Promise<PickedFile | null> {
  const [asset] = getAssets(
    await launchImageLibrary({
      mediaType: 'photo',
      quality: 1,
      assetRepresentationMode: 'current',
    }),
  );
  // The library labels HEIC and RAW files as JPEG, so the type is unknown.
  return asset ? importAsset(asset, null) : null;
}
