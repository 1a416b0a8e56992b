import type { Item } from '@kitwarden/contract/items';
import type { PhotoSources } from './asset-loader';
import { html } from './html';
import { renderItemTable } from './item-table';
import { renderDocument } from './page-layout';
import type { PdfLocale } from './pdf-locale';

export function renderSummary(
  locale: PdfLocale,
  items: Item[],
  thumbnails: PhotoSources,
): string {
  const { t } = locale;
  return renderDocument(locale, t('pdf.summaryTitle'), [
    html`<p>${t('common.itemCount', { count: items.length })}</p>`,
    renderItemTable(locale, items, thumbnails),
  ]);
}
