import type { PageFields } from '@/naming/pageFieldTypes';
import type { DateOrder } from '@/reading/types';
import type { TextBlock } from '@/services/types';

import { extractDate } from './date/extractDate';
import { createRows } from './layout/createRows';
import { extractTitle } from './title/extractTitle';
import { extractTotal } from './total/extractTotal';

/**
 * `blocks` may be in any order, unless the page lies sideways. `dateOrder`
 * resolves dates such as 03/04/2026 when the page itself does not.
 */
export function extractPageFields(
  blocks: TextBlock[],
  dateOrder: DateOrder,
): PageFields {
  const rows = createRows(blocks);
  return {
    date: extractDate(rows, dateOrder),
    title: extractTitle(rows),
    total: extractTotal(rows),
  };
}
