import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { MAX_FILE_BYTES } from '@kitwarden/contract/limits';
import type { ParsedRouteInput, Route } from '@kitwarden/contract/route';
import express, { type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';
import type { FileStore } from '../files/file-store';
import { ApiError, parseInput } from './api-error';
import { isOutage } from './outage';

const MAX_JSON_BYTES = 512 * 1024;
const MULTIPART_LIMITS = {
  fileSize: MAX_FILE_BYTES,
  files: 1,
  fields: 16,
  fieldSize: 64 * 1024,
  fieldNestingDepth: 0,
};
const MAX_MULTIPART_BYTES = 2 * MAX_FILE_BYTES;

/** A temporary file, which is removed when the handler returns. */
export interface UploadedFile {
  path: string;
  sizeBytes: number;
}

export type HandlerInput<R extends Route> = ParsedRouteInput<R> &
  (R extends { isMultipart: true } ? { file: UploadedFile } : unknown);

export async function readInput<R extends Route>(
  route: R,
  request: Request,
  response: Response,
  fileStore: FileStore,
): Promise<HandlerInput<R>> {
  const params = route.params && parseInput(route.params, request.params);
  const query = route.query && parseInput(route.query, request.query);
  let file: UploadedFile | undefined;
  if (route.isMultipart) {
    file = await readMultipartBody(
      request,
      response,
      fileStore.incomingDirectory,
    );
  } else if (route.body) {
    await readJsonBody(request, response);
  }
  const body = route.body && parseInput(route.body, request.body ?? {});
  return { params, query, body, file } as HandlerInput<R>;
}

export async function removeUpload(request: Request): Promise<void> {
  // After an error, multer has removed the file and deleted its `path`.
  if (request.file?.path) {
    await rm(request.file.path, { force: true });
  }
}

// Any Content-Type is parsed: a body that was skipped would pass as an empty edit.
const parseJson = promisify(
  express.json({ limit: MAX_JSON_BYTES, type: () => true }),
);

async function readJsonBody(
  request: Request,
  response: Response,
): Promise<void> {
  try {
    await parseJson(request, response);
  } catch (error) {
    const isTooLarge = (error as { status?: number }).status === 413;
    throw new ApiError(isTooLarge ? 'bodyTooLarge' : 'malformedRequest');
  }
}

async function readMultipartBody(
  request: Request,
  response: Response,
  directory: string,
): Promise<UploadedFile> {
  // multer reads an oversized body to its end, so that the client gets the 413
  // and not a reset connection. Far past the limit, that is not worth the wait.
  if (Number(request.get('Content-Length')) > MAX_MULTIPART_BYTES) {
    throw new ApiError('fileTooLarge', { field: 'file' });
  }
  const storage = multer.diskStorage({ destination: directory });
  const parseMultipart = promisify(
    multer({ storage, limits: MULTIPART_LIMITS }).single('file'),
  );
  try {
    await parseMultipart(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new ApiError('fileTooLarge', { field: 'file' });
    }
    throw isOutage(error) ? error : new ApiError('malformedRequest');
  }
  if (!request.file) {
    throw new ApiError('required', { field: 'file' });
  }
  if (request.file.size === 0) {
    throw new ApiError('emptyFile', { field: 'file' });
  }
  return { path: request.file.path, sizeBytes: request.file.size };
}
