export const TOOL_IDS = [
  'rename',
  'scanner',
  'ocr',
  'imageToPdf',
  'pdfToImage',
  'organizePdf',
  'utilities',
] as const;

export type ToolId = (typeof TOOL_IDS)[number];

export interface JobHistory {
  id: string;
  tool: ToolId;
  summary: string;
  fileCount: number;
  createdAt: string;
  /** A JSON value that only `tool` reads, such as a rename rule. */
  details?: unknown;
}

export type NewJobHistory = Omit<JobHistory, 'id' | 'createdAt'>;
