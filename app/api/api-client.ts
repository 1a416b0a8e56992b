import {
  buildPath,
  IDEMPOTENCY_KEY_HEADER,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@kitwarden/contract/route';
import axios from 'axios';
import type {
  DownloadRequest,
  FileStorage,
  LocalFile,
} from '../device/file-storage';
import {
  createResponseError,
  hasErrorCode,
  RequestError,
} from './request-error';

const REQUEST_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 300_000;

export interface CallOptions {
  idempotencyKey?: string;
  /** The `file` part of a multipart route. */
  file?: LocalFile;
  /** `fraction` runs from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

type DownloadOptions = Pick<DownloadRequest, 'path' | 'signal' | 'onProgress'>;

/** Both methods reject with a `RequestError`, and neither retries. */
export interface ApiClient {
  callRoute<R extends Route>(
    route: R,
    input: RouteInput<R>,
    options?: CallOptions,
  ): Promise<RouteOutput<R>>;
  downloadFile<R extends Route>(
    route: R,
    input: RouteInput<R>,
    options: DownloadOptions,
  ): Promise<void>;
}

interface ApiClientOptions {
  apiUrl: string;
  files: FileStorage;
  token?: string;
  onUnauthorized?: () => void;
}

interface RequestParts {
  params?: Record<string, string>;
  query?: object;
  body?: Record<string, string | undefined>;
}

function rejectAsOffline(): never {
  throw new RequestError({ code: 'offline' });
}

export function createApiClient({
  apiUrl,
  files,
  token,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  const headers: Record<string, string> = token
    ? { Authorization: `Bearer ${token}` }
    : {};
  const http = axios.create({ baseURL: apiUrl, headers, validateStatus: null });

  async function buildForm(
    fields: RequestParts['body'],
    file: LocalFile,
  ): Promise<FormData> {
    if ((await files.getUri(file.path)) === null) {
      // iOS reports this as a network failure, which would be retried forever.
      throw new RequestError(
        { code: 'localFileMissing' },
        { isPermanent: true },
      );
    }
    const form = new FormData();
    for (const [name, value] of Object.entries(fields ?? {})) {
      if (value !== undefined) {
        form.append(name, value);
      }
    }
    await files.appendToForm(form, file);
    return form;
  }

  return {
    async callRoute(
      route,
      input,
      { idempotencyKey, file, onUploadProgress } = {},
    ) {
      const { params, query, body } = input as RequestParts;
      const response = await http
        .request({
          method: route.method,
          url: buildPath(route, params),
          params: query,
          data: file ? await buildForm(body, file) : body,
          headers: { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey },
          timeout: file ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
          onUploadProgress:
            file && (event => onUploadProgress?.(event.progress ?? 0)),
        })
        .catch(rejectAsOffline);

      // A captive portal answers 200 with a page, which must not count as success.
      const isSuccess = route.response
        ? response.status === 200 && typeof response.data === 'object'
        : response.status === 204;
      if (isSuccess) {
        return response.data;
      }
      const error = createResponseError(response.status, response.data);
      if (hasErrorCode(error, 'unauthorized')) {
        onUnauthorized?.();
      }
      throw error;
    },

    async downloadFile(route, input, options) {
      const { params, query } = input as RequestParts;
      const url = http.getUri({ url: buildPath(route, params), params: query });
      const status = await files
        .downloadFile({ ...options, url, headers })
        .catch(rejectAsOffline);
      if (status !== 200) {
        throw new RequestError({
          code: status === 404 ? 'notFound' : 'unavailable',
        });
      }
    },
  };
}
