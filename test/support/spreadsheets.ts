import { exportRoutes } from '@kitwarden/contract/routes/exports';
import { importRoutes } from '@kitwarden/contract/routes/imports';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeXlsxFile from 'write-excel-file/node';

/** `file` is a buffer or CSV text. `settings` holds `encoding` and the import options. */
export function buildImportInput(
  file,
  { encoding = 'utf-8', ...options } = {},
) {
  return {
    body: { encoding, options: JSON.stringify(options) },
    file: Buffer.from(file),
  };
}

export function previewImport(user, file, settings = {}) {
  return user.callRoute(
    importRoutes.previewImport,
    buildImportInput(file, settings),
  );
}

/** Resolves to the response, whatever its status. */
export function sendPreview(user, file, settings = {}) {
  return user.sendRequest(
    importRoutes.previewImport,
    buildImportInput(file, settings),
  );
}

export function importFile(user, file, settings = {}) {
  return user.callRoute(
    importRoutes.importSpreadsheet,
    buildImportInput(file, settings),
  );
}

/** Resolves to the response, whatever its status. */
export function sendImport(user, file, settings = {}) {
  return user.sendRequest(
    importRoutes.importSpreadsheet,
    buildImportInput(file, settings),
  );
}

export function exportSpreadsheet(user, language = 'en') {
  return user.callRoute(exportRoutes.downloadSpreadsheet, {
    query: { language },
  });
}

/** A CSV with a valid name and serial in each row, and `values` in a third column. */
export function createColumnCsv(header, values) {
  const lines = values.map(
    (value, index) => `Item ${index};AB${1000 + index};${value}`,
  );
  return [`Name;Serial;${header}`, ...lines].join('\n');
}

export function listFieldValues(preview, field) {
  return preview.rows.map(row => row.item[field]);
}

export function listProblemCodes(preview) {
  return preview.rows.map(row => row.problems.map(problem => problem.code));
}

/** `rowsBySheetName` holds rows of strings, numbers, dates, nulls and `{ value, format }`. */
export function createXlsx(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'mm/dd/yy',
  }));
  return writeXlsxFile(sheets).toBuffer();
}

const FIRST_SHEET_PATH = 'xl/worksheets/sheet1.xml';

export function readSheetXml(xlsx) {
  return strFromU8(unzipSync(xlsx)[FIRST_SHEET_PATH]);
}

export function replaceXml(xlsx, entryPath, pattern, replacement) {
  const entries = unzipSync(xlsx);
  const xml = strFromU8(entries[entryPath]).replace(pattern, replacement);
  return zipSync({ ...entries, [entryPath]: strToU8(xml) });
}

export function appendSheetXml(xlsx, rowsXml) {
  return replaceXml(
    xlsx,
    FIRST_SHEET_PATH,
    '</sheetData>',
    `${rowsXml}</sheetData>`,
  );
}
