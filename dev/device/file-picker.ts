import type {
  FileFilter,
  FilePicker,
  PickedFile,
} from '../../app/device/file-picker';
import { writeTempBlob } from './blob-store';
import { chooseFiles } from './file-chooser';
import { resizePhoto } from './photo-resizer';

const ACCEPTED_TYPES: Record<FileFilter, string> = {
  document: 'application/pdf,image/*',
  spreadsheet: '.csv,.xlsx',
  image: 'image/*,.heic,.arw,.cr2,.cr3,.dng,.nef,.orf,.pef,.raf,.rw2',
};

async function importFile(file: File): Promise<PickedFile> {
  const mime = file.type || 'application/octet-stream';
  // A File only refers to the original on disk, which can change or disappear.
  const copy = new File([await file.arrayBuffer()], file.name, { type: mime });
  const path = await writeTempBlob(copy);
  return { path, name: file.name, mime, sizeBytes: file.size };
}

async function importPhoto(file: File): Promise<PickedFile> {
  return importFile(await resizePhoto(file));
}

async function pickFile(filter: FileFilter): Promise<PickedFile | null> {
  const [file] = await chooseFiles({ accept: ACCEPTED_TYPES[filter] });
  return file ? importFile(file) : null;
}

export const filePicker: FilePicker = {
  async takePhoto() {
    const [file] = await chooseFiles({
      accept: 'image/*',
      capture: 'environment',
    });
    return file ? importPhoto(file) : null;
  },

  async pickPhotos(maxCount) {
    const files = await chooseFiles({ accept: 'image/*', multiple: true });
    return Promise.all(files.slice(0, maxCount).map(importPhoto));
  },

  pickOriginalPhoto: () => pickFile('image'),
  pickFile,
};
