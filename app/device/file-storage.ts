/** Picked and generated files land here. The app empties it on start and sign-out. */
export const TEMP_DIRECTORY = 'temp';

export interface LocalFile {
  /** Relative to the storage root, whose absolute path changes on an app update. */
  path: string;
  /** The name that the user sees, with its extension. It can hold any character. */
  name: string;
  mime: string;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  signal?: AbortSignal;
  /** `totalBytes` is null when the response has no Content-Length. */
  onProgress?: (receivedBytes: number, totalBytes: number | null) => void;
}

/** The app's private files. Writing a path creates its parent directories. */
export interface FileStorage {
  /** A URI for `Image` and the PDF viewer, or null when the file is missing. */
  getUri(path: string): Promise<string | null>;
  readBase64(path: string): Promise<string>;
  /** Replaces `targetPath` if it exists. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Copies at most `byteCount` bytes from the start of the file. */
  copyLeadingBytes(
    sourcePath: string,
    targetPath: string,
    byteCount: number,
  ): Promise<void>;
  /** The names of the files in `directory`; none when it is missing. */
  listFiles(directory: string): Promise<string[]>;
  /** Removes a file, or a directory with its contents. A missing path is ignored. */
  removePath(path: string): Promise<void>;
  /**
   * Resolves to the HTTP status, and rejects when no whole response arrives.
   * `path` is written only by a complete response with status 200.
   */
  downloadFile(request: DownloadRequest): Promise<number>;
  /** Appends `file` as the part named "file", without reading it into memory. */
  appendToForm(form: FormData, file: LocalFile): Promise<void>;
}
