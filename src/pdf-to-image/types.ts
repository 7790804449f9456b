export interface PdfExportSettings {
  format: 'png' | 'jpeg';
  quality: number;
  dpi: number;
  baseName: string;
}

export interface PdfExportJob extends PdfExportSettings {
  id: string;
  /** Null until a PDF is open. */
  pdfUri: string | null;
  pdfName: string;
  pageCount: number;
  /** Why `pdfName` could not be opened. */
  openError: string | null;
  /** In ascending order. While `rangeText` is invalid, its last valid value. */
  selectedPages: number[];
  rangeText: string;
  state: 'draft' | 'exporting' | 'done' | 'failed';
}
