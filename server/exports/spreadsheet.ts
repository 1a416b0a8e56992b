import { Readable } from 'node:stream';
import type { CalendarDate } from '@kitwarden/contract/dates';
import type { Item } from '@kitwarden/contract/items';
import { exportRoutes } from '@kitwarden/contract/routes/exports';
import type { Language } from '@kitwarden/contract/users';
import { maxBy, partition, range } from 'es-toolkit';
import writeXlsxFile, {
  type Cell,
  type FileContent,
  type Sheet,
} from 'write-excel-file/node';
import type { UserContext } from '../context';
import type { FileResponse } from '../http/endpoint';
import { listKits } from '../kits/kits';
import { getExportFileName } from './file-names';
import { loadAllItems } from './load-all-items';
import { SPREADSHEET_TEXTS, type SpreadsheetTexts } from './spreadsheet-texts';

type Column = [header: string, width: number, createCell: (item: Item) => Cell];

export async function downloadSpreadsheet(
  context: UserContext,
  language: Language,
): Promise<FileResponse> {
  const { db, user } = context;
  const texts = SPREADSHEET_TEXTS[language];
  const items = await loadAllItems(db, user);
  const kits = await listKits(db, user.id);
  const kitNames = new Map(kits.map(kit => [kit.id, kit.name]));
  const columns = createColumns(items, kitNames, texts);

  // Archived items have been handed over, so an import must not bring them back.
  const [archivedItems, ownedItems] = partition(items, item => item.archived);
  const sheets = [createSheet(texts.gearSheet, columns, ownedItems)];
  if (archivedItems.length > 0) {
    sheets.push(createSheet(texts.archivedSheet, columns, archivedItems));
  }
  const bytes = await writeXlsxFile(sheets).toBuffer();
  return {
    stream: Readable.from(bytes),
    mime: exportRoutes.downloadSpreadsheet.responseMime,
    fileName: getExportFileName(context, 'xlsx'),
    sizeBytes: bytes.length,
  };
}

function createSheet(
  name: string,
  columns: Column[],
  items: Item[],
): Sheet<FileContent> {
  return {
    sheet: name,
    stickyRowsCount: 1,
    columns: columns.map(([, width]) => ({ width })),
    data: [
      columns.map(([header]): Cell => ({ value: header, fontWeight: 'bold' })),
      ...items.map(item => columns.map(([, , createCell]) => createCell(item))),
    ],
  };
}

function createColumns(
  items: Item[],
  kitNames: Map<string, string>,
  { headers, categories, statuses }: SpreadsheetTexts,
): Column[] {
  const serialCount =
    maxBy(items, item => item.serials.length)?.serials.length ?? 1;
  const serialColumns = range(serialCount).map((index): Column => [
    index === 0 ? headers.serials : `${headers.serials} ${index + 1}`,
    24,
    item => createTextCell(item.serials[index]),
  ]);
  // One kit a line, because a kit's name may hold any punctuation.
  const formatKits = (item: Item): string =>
    item.kitIds
      .flatMap(kitId => kitNames.get(kitId) ?? [])
      .sort()
      .join('\n');

  return [
    [headers.name, 32, item => createTextCell(item.name)],
    [headers.category, 14, item => createTextCell(categories[item.category])],
    [headers.manufacturer, 16, item => createTextCell(item.manufacturer)],
    [headers.model, 24, item => createTextCell(item.model)],
    ...serialColumns,
    [headers.purchaseDate, 17, item => createDateCell(item.purchaseDate)],
    [headers.price, 16, item => createAmountCell(item.price)],
    [headers.currency, 10, item => createTextCell(item.currency)],
    [headers.seller, 20, item => createTextCell(item.seller)],
    [headers.warrantyEnd, 17, item => createDateCell(item.warrantyEnd)],
    [headers.warrantyNotes, 28, item => createTextCell(item.warrantyNotes)],
    [headers.notes, 40, item => createTextCell(item.notes)],
    [headers.kit, 24, item => createTextCell(formatKits(item))],
    [headers.status, 22, item => createTextCell(statuses[item.status])],
  ];
}

/** The "@" format keeps "003021" and "=1+1" as text even when the cell is edited. */
function createTextCell(text: string | null | undefined): Cell {
  return text ? { type: String, value: text, format: '@', wrap: true } : null;
}

function createDateCell(date: CalendarDate | null): Cell {
  // Spreadsheet programs disagree about earlier dates, or cannot show them.
  return date !== null && date >= '1900-03-01'
    ? { type: Date, value: new Date(date), format: 'yyyy-mm-dd' }
    : createTextCell(date);
}

function createAmountCell(amount: string | null): Cell {
  // A numeric cell keeps 15 digits.
  return amount !== null && amount.replace('.', '').length <= 15
    ? { type: Number, value: Number(amount), format: '#,##0.00##' }
    : createTextCell(amount);
}
