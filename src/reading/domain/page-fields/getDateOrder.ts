import type { DateOrder } from '@/reading/types';

// The United States, its territories, and regions that follow its convention.
const MONTH_FIRST_REGION_CODES = new Set(
  'US AS GU MP PR UM VI FM MH PW PA PH'.split(' '),
);

/** `regionCode` is an ISO 3166-1 alpha-2 code, or null when unknown. */
export function getDateOrder(regionCode: string | null): DateOrder {
  return MONTH_FIRST_REGION_CODES.has(regionCode?.toUpperCase() ?? '')
    ? 'monthFirst'
    : 'dayFirst';
}
