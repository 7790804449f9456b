import * as v from 'valibot';

import { createIntegerSchema } from '@/lib/integerSchema';

import {
  dateFormatSchema,
  formatDateExample,
  formatDateTime,
  shiftDateTime,
} from '../dateFormats';
import { createBaseEntries, defineBlock } from './blockDefinition';

export const SHIFT_RANGE = { min: 0, max: 20_000 };

const shiftSchema = v.optional(createIntegerSchema(SHIFT_RANGE), 0);
const SHIFT_SIGNS = { none: 0, later: 1, earlier: -1 };

/** `value` is the fallback text. */
export const dateTakenBlock = defineBlock({
  label: 'Date taken',
  schema: v.object({
    ...createBaseEntries('dateTaken', 'undated'),
    dateFormat: dateFormatSchema,
    shiftDirection: v.optional(
      v.picklist(['none', 'later', 'earlier']),
      'none',
    ),
    shiftDays: shiftSchema,
    shiftHours: shiftSchema,
    shiftMinutes: shiftSchema,
  }),
  describeBlock({ dateFormat, shiftDirection }) {
    const example = `Like ${formatDateExample(dateFormat)}`;
    return shiftDirection === 'none'
      ? example
      : `${example}, shifted ${shiftDirection}`;
  },
  createRenderer(block) {
    const totalMinutes =
      SHIFT_SIGNS[block.shiftDirection] *
      ((block.shiftDays * 24 + block.shiftHours) * 60 + block.shiftMinutes);
    return ({ source }) => {
      const { dateTaken } = source.metadata;
      if (dateTaken === null)
        return { text: block.value, warning: 'No date taken in this photo' };
      return {
        text: formatDateTime(
          shiftDateTime(dateTaken, totalMinutes),
          block.dateFormat,
        ),
      };
    };
  },
});
