export type PageFieldName = 'date' | 'title' | 'total';

/** A date is `YYYY-MM-DD`. A total is `1234.50`, without a currency. */
export interface PageField {
  value: string | null;
  /** False when `value` is missing, ambiguous or weakly supported. */
  isConfident: boolean;
  /** Distinct plausible values, best first, starting with `value`. */
  candidates: string[];
}

export type PageFields = Record<PageFieldName, PageField>;
