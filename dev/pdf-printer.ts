import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type { Browser } from '@playwright/test';
import { PDF_PAGE_POINTS } from '../native/pdf-page';
import { launchChromium } from './chromium';

const POINTS_PER_INCH = 72;
const MARGIN = `${PDF_PAGE_POINTS.margin / POINTS_PER_INCH}in`;

export interface PdfPrinter {
  /** Responds with the PDF of the HTML in the request body. */
  handleRequest(request: IncomingMessage, response: ServerResponse): void;
  close(): Promise<void>;
}

async function printHtml(browser: Browser, html: string): Promise<Buffer> {
  const page = await browser.newPage({
    javaScriptEnabled: false,
    offline: true,
  });
  try {
    await page.route('**/*', route => route.abort());
    await page.setContent(html);
    return await page.pdf({
      format: 'A4',
      margin: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
    });
  } finally {
    await page.close();
  }
}

/** Chromium is launched by the first request. */
export function createPdfPrinter(): PdfPrinter {
  let browserPromise: Promise<Browser> | undefined;

  async function printRequestBody(request: IncomingMessage): Promise<Buffer> {
    const html = await text(request);
    browserPromise ??= launchChromium();
    return printHtml(await browserPromise, html);
  }

  return {
    handleRequest(request, response) {
      printRequestBody(request).then(
        pdf =>
          response
            .writeHead(200, { 'Content-Type': 'application/pdf' })
            .end(pdf),
        error =>
          response
            .writeHead(500, { 'Content-Type': 'text/plain' })
            .end(String(error)),
      );
    },

    async close() {
      // A failed launch has already been reported to the request that caused it.
      const browser = await browserPromise?.catch(() => undefined);
      await browser?.close();
    },
  };
}
