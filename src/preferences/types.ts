import type { RecordSchema } from '@/lib/storedRecords';

/** A value stored as JSON under `setting:<key>`. */
export interface Setting<Value> {
  key: string;
  schema: RecordSchema<Value>;
  defaultValue: Value;
}

/** The separator and pad width that new rules and blocks start with. */
export interface NamingDefaults {
  separator: string;
  padWidth: number;
}
