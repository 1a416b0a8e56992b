import type { LocalFile } from './file-storage';

/** A file that has been copied into `TEMP_DIRECTORY`. */
export interface PickedFile extends LocalFile {
  sizeBytes: number;
}

/** `document`: PDF or image. `spreadsheet`: CSV or .xlsx. `image`: RAW included. */
export type FileFilter = 'document' | 'spreadsheet' | 'image';

/** Cancelling resolves to null or an empty list. Any other failure rejects. */
export interface FilePicker {
  /**
   * This and `pickPhotos` return upright JPEG or PNG files whose long edge is
   * at most `MAX_PHOTO_EDGE_PIXELS`. The caller obtains camera permission first.
   */
  takePhoto(): Promise<PickedFile | null>;
  /** Uses the system's picker, which needs no permission. `maxCount` is at least 1. */
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
  /** A library photo's unmodified bytes, metadata included. */
  pickOriginalPhoto(): Promise<PickedFile | null>;
  /** An unmodified file from the Files app. */
  pickFile(filter: FileFilter): Promise<PickedFile | null>;
}
