import { z } from 'zod';
import type { Route } from '../route';
import { languageSchema } from '../users';

export const exportRoutes = {
  downloadSpreadsheet: {
    method: 'get',
    path: '/exports/spreadsheet',
    summary: "Download all items as .xlsx, by default in the user's language",
    query: z.object({ language: languageSchema.optional() }),
    responseMime:
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  downloadArchive: {
    method: 'get',
    path: '/exports/archive',
    summary: "Download a ZIP of all the user's data and files",
    responseMime: 'application/zip',
  },
} as const satisfies Record<string, Route>;
