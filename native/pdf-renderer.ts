import { Mutex, withTimeout } from 'es-toolkit';
import { generatePDF } from 'react-native-html-to-pdf';
import { createTempPath, moveIntoStorage } from './file-system';
import { PDF_PAGE_POINTS } from './pdf-page';

// The library's promise never settles when its web view fails to load.
const RENDER_TIMEOUT_MS = 60_000;

// The library holds one promise, which a concurrent call would overwrite.
const renderMutex = new Mutex();

async function printHtml(html: string): Promise<string> {
  // shouldPrintBackgrounds is left unset, because the library applies it to the
  // web view off the main thread. CSS `print-color-adjust` has the same effect.
  const { filePath } = await generatePDF({
    html,
    width: PDF_PAGE_POINTS.width,
    height: PDF_PAGE_POINTS.height,
    padding: PDF_PAGE_POINTS.margin,
    bgColor: '#ffffff',
  });
  const path = createTempPath('.pdf');
  await moveIntoStorage(filePath, path);
  return path;
}

export async function renderPdf(html: string): Promise<string> {
  await renderMutex.acquire();
  try {
    return await withTimeout(() => printHtml(html), RENDER_TIMEOUT_MS);
  } finally {
    renderMutex.release();
  }
}
