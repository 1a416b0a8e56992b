import type { ComponentType } from 'react';

export interface PdfViewerProps {
  /** From `FileStorage.getUri`. */
  uri: string;
  accessibilityLabel: string;
  onError: () => void;
}

export interface PdfService {
  /**
   * Prints self-contained HTML on white A4 pages with a margin, and resolves
   * to the path of the PDF in `TEMP_DIRECTORY`.
   */
  renderPdf(html: string): Promise<string>;
  /** Fills its parent. */
  PdfViewer: ComponentType<PdfViewerProps>;
}
