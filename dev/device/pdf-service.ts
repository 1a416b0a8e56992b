import axios from 'axios';
import type { PdfService } from '../../app/device/pdf-service';
import { writeTempBlob } from './blob-store';
import { PdfViewer } from './pdf-viewer';

export const pdfService: PdfService = {
  // A page cannot print itself to a file, so pdf-printer.ts does it in Node.
  async renderPdf(html) {
    const response = await axios.post<Blob>('/dev/pdf', html, {
      headers: { 'Content-Type': 'text/html' },
      responseType: 'blob',
    });
    return writeTempBlob(response.data);
  },
  PdfViewer,
};
