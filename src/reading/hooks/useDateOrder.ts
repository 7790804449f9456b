import { useLocales } from 'expo-localization';

import { getDateOrder } from '../domain/page-fields/getDateOrder';
import type { DateOrder } from '../types';

/** How the phone's region reads a date such as 03/04/2026. */
export function useDateOrder(): DateOrder {
  return getDateOrder(useLocales()[0].regionCode);
}
