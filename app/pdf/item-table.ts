import type { Item } from '@kitwarden/contract/items';
import { sumPricesByCurrency } from '@kitwarden/contract/money';
import { formatManufacturerAndModel, joinDetails } from '../gear/item-text';
import type { PhotoSources } from './asset-loader';
import { type Html, html } from './html';
import type { PdfLocale } from './pdf-locale';

function renderRow(
  { t, formatDate, formatPrice }: PdfLocale,
  item: Item,
  index: number,
  thumbnails?: PhotoSources,
): Html {
  const thumbnail = thumbnails?.get(item.photoKeys[0] ?? '');
  const details = joinDetails(
    t(`categories.${item.category}`),
    formatManufacturerAndModel(item),
    item.flag && t(`statuses.${item.flag.type}`),
  );
  return html`<tr>
    <td>${index + 1}</td>
    ${thumbnails && html`<td class="cover">${thumbnail && html`<img src="${thumbnail}" />`}</td>`}
    <td>
      <strong>${item.name}</strong>
      <div class="secondary">${details}</div>
    </td>
    <td class="serial">
      ${item.serials.map(serial => html`<div>${serial}</div>`)}
    </td>
    <td>
      ${item.purchaseDate && formatDate(item.purchaseDate)}
      <div class="secondary">${item.seller}</div>
    </td>
    <td class="amount">${formatPrice(item.price, item.currency)}</td>
  </tr>`;
}

function renderTotals({ t, formatMoney }: PdfLocale, items: Item[]): Html {
  const unpricedCount = items.filter(item => item.price === null).length;
  const figures = [
    [t('pdf.itemCount'), items.length],
    ...sumPricesByCurrency(items).map(total => [
      t('pdf.total', { currency: total.currency }),
      formatMoney(total),
    ]),
  ].map(
    ([label, value]) =>
      html`<div>
        <div class="secondary">${label}</div>
        <strong>${value}</strong>
      </div>`,
  );
  const note =
    unpricedCount > 0 && t('overview.unpriced', { count: unpricedCount });
  return html`<div class="totals">${figures}</div>
    <p class="secondary">${note}</p>`;
}

/** The totals come first, so that they are on the first page however long the table is. */
export function renderItemTable(
  locale: PdfLocale,
  items: Item[],
  thumbnails?: PhotoSources,
): Html {
  const { t } = locale;
  return html`${renderTotals(locale, items)}
    <table>
      <thead>
        <tr>
          <th class="number">#</th>
          ${thumbnails && html`<th class="cover"></th>`}
          <th class="name">${t('pdf.item')}</th>
          <th class="serials">${t('fields.serials')}</th>
          <th>${t('item.purchase')}</th>
          <th class="amount">${t('fields.price')}</th>
        </tr>
      </thead>
      <tbody>
        ${items.map((item, index) => renderRow(locale, item, index, thumbnails))}
      </tbody>
    </table>`;
}
