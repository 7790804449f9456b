import * as v from 'valibot';

import { createIntegerSchema } from '@/lib/integerSchema';
import { PAD_WIDTH_RANGE } from '@/preferences/domain/settings';

import type { PageFieldName } from '../../pageFieldTypes';
import type { NameSource } from '../../types';

export const COUNTER_START_RANGE = { min: 0, max: 999_999_999 };
export const COUNTER_STEP_RANGE = { min: 1, max: 999_999 };

export interface RenderContext {
  source: NameSource;
  position: number;
  /** The names that equal this one apart from their counters. */
  group: { key: string; index: number };
}

export interface BlockOutput {
  text: string;
  /** Shown on the row. */
  warning?: string;
  /** Shown on the row, and makes the name invalid. */
  error?: string;
}

export interface BlockDefinition<Block> {
  label: string;
  /** Validates a stored block and fills in defaults. */
  schema: v.GenericSchema<unknown, Block>;
  /** Set when the block needs text recognition. */
  pageField?: PageFieldName;
  describeBlock(block: Block): string;
  createRenderer(block: Block): (context: RenderContext) => BlockOutput;
  /** Returns the block that follows a batch with one group key per file. */
  advanceBlock?(block: Block, groupKeys: string[]): Block;
  /** Undoes every `advanceBlock`. */
  resetBlockOffset?(block: Block): Block;
}

/** Infers `Block` from the schema. */
export function defineBlock<Block>(
  definition: BlockDefinition<Block>,
): BlockDefinition<Block> {
  return definition;
}

/** The fields of every stored block. */
export function createBaseEntries<const Type extends string>(
  type: Type,
  defaultValue = '',
) {
  return {
    id: v.string(),
    type: v.literal(type),
    value: v.optional(v.string(), defaultValue),
    counterStart: v.optional(createIntegerSchema(COUNTER_START_RANGE), 1),
    counterStep: v.optional(createIntegerSchema(COUNTER_STEP_RANGE), 1),
    padWidth: v.optional(createIntegerSchema(PAD_WIDTH_RANGE), 3),
    order: v.optional(v.number(), 0),
  };
}
