import type { Flag } from '@kitwarden/contract/flags';
import type { Item } from '@kitwarden/contract/items';
import { compact, uniqBy } from 'es-toolkit';
import { formatManufacturerAndModel, joinDetails } from '../gear/item-text';
import type { InvoiceFiles, PhotoSources } from './asset-loader';
import { type Html, html } from './html';
import { renderItemTable } from './item-table';
import { renderDocument } from './page-layout';
import type { PdfLocale } from './pdf-locale';

type Property = [label: string, value: Html | string | null];

/** Leaves out the properties that have no value. */
function renderProperties(properties: Property[]): Html {
  const rows = properties.map(
    ([label, value]) =>
      value &&
      html`<tr>
        <th>${label}</th>
        <td class="multiline">${value}</td>
      </tr>`,
  );
  return html`<table class="properties">
    ${rows}
  </table>`;
}

function renderIncident(
  { t, formatDate, formatDateTime }: PdfLocale,
  flag: Flag,
  items: Item[],
): Html {
  const itemNumbers = items.flatMap((item, index) =>
    item.flag?.incidentId === flag.incidentId ? index + 1 : [],
  );
  const properties = renderProperties([
    [t('fields.date'), formatDate(flag.date)],
    [t('flag.place'), flag.place],
    [t('flag.reportRef'), flag.reportRef],
    [t('flag.publicNote'), flag.publicNote],
    [t('pdf.publishedAt'), formatDateTime(flag.createdAt)],
    [
      t('pdf.affectedItems'),
      itemNumbers.length === items.length
        ? t('pdf.allItems')
        : itemNumbers.join(', '),
    ],
  ]);
  return html`<section class="incident">
    <h2>${t(`flag.reportedAs.${flag.type}`)}</h2>
    ${properties}
  </section>`;
}

function getSerialProperties(
  { t, formatTimestampDate }: PdfLocale,
  item: Item,
): Property[] {
  return item.serials.map(serial => {
    const record = item.serialRecords.find(
      candidate => candidate.serial === serial,
    );
    const note = record
      ? t('pdf.serialRecorded', {
          date: formatTimestampDate(record.recordedAt),
        })
      : t('pdf.serialNotRecorded');
    return [
      t('fields.serials'),
      html`<b class="serial">${serial}</b> · ${note}`,
    ];
  });
}

function renderRecord(
  locale: PdfLocale,
  item: Item,
  index: number,
  photos: PhotoSources,
  invoices: InvoiceFiles,
): Html {
  const { t, formatDate, formatTimestampDate, formatPrice } = locale;
  const images = compact(item.photoKeys.map(key => photos.get(key))).map(
    source => html`<img src="${source}" />`,
  );
  const ownerChanges = item.ownerChanges.map(({ at, actorAlias }) =>
    joinDetails(
      formatTimestampDate(at),
      t('pdf.formerOwner', { alias: actorAlias ?? t('common.deletedUser') }),
    ),
  );
  const documents = item.documents.map(({ fileKey, title, type, addedAt }) =>
    joinDetails(
      title,
      t(`documents.types.${type}`),
      formatTimestampDate(addedAt),
      invoices.has(fileKey) && t('pdf.attached'),
    ),
  );
  const properties = renderProperties([
    [t('fields.category'), t(`categories.${item.category}`)],
    [t('item.manufacturerAndModel'), formatManufacturerAndModel(item)],
    ...getSerialProperties(locale, item),
    [
      t('fields.purchaseDate'),
      item.purchaseDate && formatDate(item.purchaseDate),
    ],
    [t('fields.price'), formatPrice(item.price, item.currency)],
    [t('fields.seller'), item.seller],
    [t('pdf.ownerChanges'), ownerChanges.join('\n') || t('pdf.noneRecorded')],
    [t('documents.title'), documents.join('\n') || t('pdf.noneRecorded')],
  ]);
  return html`<section class="record">
    <h2>${index + 1}. ${item.name}</h2>
    <div class="photos">${images}</div>
    ${properties}
  </section>`;
}

/** For police and insurers. It holds no loans and no private notes. */
export function renderProofPack(
  locale: PdfLocale,
  items: Item[],
  photos: PhotoSources,
  invoices: InvoiceFiles,
): string {
  const { t } = locale;
  const incidents = uniqBy(
    compact(items.map(item => item.flag)),
    flag => flag.incidentId,
  );
  const records = items.map((item, index) =>
    renderRecord(locale, item, index, photos, invoices),
  );
  return renderDocument(locale, t('pdf.proofPackTitle'), [
    html`<p>${t('pdf.disclaimer')}</p>`,
    incidents.map(flag => renderIncident(locale, flag, items)),
    renderItemTable(locale, items),
    html`<div class="records">${records}</div>`,
    html`<div class="signature secondary">
      <div>${t('pdf.ownerName')}</div>
      <div>${t('pdf.signature')}</div>
    </div>`,
  ]);
}
