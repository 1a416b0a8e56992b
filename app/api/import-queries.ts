import type {
  ImportEncoding,
  ImportOptions,
  ImportPreview,
  ImportResult,
} from '@kitwarden/contract/imports';
import { importRoutes } from '@kitwarden/contract/routes/imports';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { LocalFile } from '../device/file-storage';
import type { ApiClient } from './api-client';
import { useApi } from './api-context';

/** The server keeps nothing between requests, so each one carries all of this. */
export interface ImportRequest {
  file: LocalFile;
  encoding: ImportEncoding;
  options: ImportOptions;
}

function toInput({ encoding, options }: ImportRequest): {
  body: { encoding: ImportEncoding; options: string };
} {
  return { body: { encoding, options: JSON.stringify(options) } };
}

export function useImportPreviewQuery(
  request: ImportRequest,
): UseQueryResult<ImportPreview> {
  const api = useApi();
  return useQuery({
    queryKey: ['importPreview', request],
    queryFn: () =>
      api.callRoute(importRoutes.previewImport, toInput(request), {
        file: request.file,
      }),
    placeholderData: keepPreviousData,
    // A preview can hold thousands of rows, and is never shown twice.
    gcTime: 0,
    structuralSharing: false,
  });
}

export function importSpreadsheet(
  api: ApiClient,
  request: ImportRequest,
): Promise<ImportResult> {
  return api.callRoute(importRoutes.importSpreadsheet, toInput(request), {
    file: request.file,
  });
}
