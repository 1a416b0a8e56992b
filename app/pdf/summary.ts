import type { Item } from '@kitwarden/contract/items';
import type { PhotoSources } from './asset-loader';
import { renderItemTable } from './item-table';
import { renderDocument } from './page-layout';
import type { PdfLocale } from './pdf-locale';

export function renderSummary(
  locale: PdfLocale,
  items: Item[],
  thumbnails: PhotoSources,
): string {
  return renderDocument(
    locale,
    locale.t('pdf.summaryTitle'),
    renderItemTable(locale, items, thumbnails),
  );
}
