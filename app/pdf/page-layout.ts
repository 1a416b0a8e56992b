import {
  BRAND_MARK_PATH,
  BRAND_MARK_VIEW_BOX,
} from '../assets/brand-mark-path';
import { PALETTES } from '../theme/palette';
import { html, type HtmlContent } from './html';
import type { PdfLocale } from './pdf-locale';

const { accent, danger, hairline, secondaryText } = PALETTES.light;

const STYLES = html`<style>
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0;
    font:
      9.5pt/1.3 -apple-system,
      Helvetica,
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  header {
    display: flex;
    align-items: center;
    gap: 5pt;
    padding-bottom: 6pt;
    border-bottom: 1.5pt solid ${accent};
  }
  header strong {
    flex: 1;
    font-size: 12pt;
  }
  h1 {
    margin: 14pt 0 4pt;
    font-size: 20pt;
  }
  h2 {
    margin: 14pt 0 6pt;
    font-size: 13pt;
    break-after: avoid;
  }
  p {
    margin: 0 0 10pt;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 2.5pt 6pt 2.5pt 0;
    border-bottom: 0.5pt solid ${hairline};
    text-align: left;
    vertical-align: top;
  }
  th,
  .secondary {
    color: ${secondaryText};
    font-size: 8.5pt;
    font-weight: normal;
  }
  .number {
    width: 26pt;
  }
  .cover {
    width: 44pt;
  }
  .cover img {
    display: block;
    width: 36pt;
    height: 36pt;
    border-radius: 4pt;
    object-fit: cover;
  }
  .name {
    width: 33%;
  }
  .amount {
    width: 80pt;
    padding-right: 0;
    text-align: right;
  }
  .totals {
    display: flex;
    flex-wrap: wrap;
    gap: 4pt 28pt;
    font-size: 13pt;
  }
  .serials {
    width: 118pt;
  }
  .serial {
    font-family: Menlo, monospace;
    font-size: 9pt;
  }
  .properties th {
    width: 30%;
  }
  .multiline {
    white-space: pre-line;
  }
  .incident {
    margin-bottom: 10pt;
    padding: 0 10pt 8pt;
    border: 1pt solid ${danger};
    border-radius: 6pt;
    break-inside: avoid;
  }
  .incident h2 {
    margin-top: 8pt;
    color: ${danger};
  }
  .records {
    break-before: page;
  }
  .record {
    padding-bottom: 12pt;
    break-inside: avoid;
  }
  .photos img {
    height: 118pt;
    max-width: 100%;
    margin: 0 4pt 2pt 0;
    border-radius: 4pt;
    object-fit: contain;
  }
  .signature {
    display: flex;
    gap: 24pt;
    padding-top: 40pt;
    break-inside: avoid;
  }
  .signature div {
    flex: 1;
    padding-top: 2pt;
    border-top: 0.5pt solid ${secondaryText};
  }
</style>`;

/** A self-contained HTML document with the letterhead that every PDF has. */
export function renderDocument(
  { language, t, today, formatDate }: PdfLocale,
  title: string,
  content: HtmlContent,
): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLES}
      </head>
      <body>
        <header>
          <svg width="22" height="22" viewBox="${BRAND_MARK_VIEW_BOX}">
            <path d="${BRAND_MARK_PATH}" fill="${accent}" fill-rule="evenodd" />
          </svg>
          <strong>${t('common.appName')}</strong>
          <span>${formatDate(today)}</span>
        </header>
        <h1>${title}</h1>
        ${content}
      </body>
    </html>`.markup;
}
