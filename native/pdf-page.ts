/** An A4 page. The preview's PDF printer uses the same margin. */
export const PDF_PAGE_POINTS = { width: 595, height: 842, margin: 36 } as const;
