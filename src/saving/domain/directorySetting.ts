import * as v from 'valibot';

import type { Setting } from '@/preferences/types';
import type { OutputDirectory } from '@/services/types';

const directorySchema = v.object({ uri: v.string(), name: v.string() });

export function createDirectorySetting(
  key: string,
): Setting<OutputDirectory | null> {
  return { key, schema: directorySchema, defaultValue: null };
}
