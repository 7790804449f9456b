import type { PageField, PageFieldName, PageFields } from '@/naming/types';

export type FieldCorrections = Partial<Record<PageFieldName, string | null>>;

function correctField(field: PageField, value?: string | null): PageField {
  return value ? { ...field, value, isConfident: true } : field;
}

export function applyCorrections(
  fields: PageFields,
  corrections: FieldCorrections,
): PageFields {
  return {
    date: correctField(fields.date, corrections.date),
    title: correctField(fields.title, corrections.title),
    total: correctField(fields.total, corrections.total),
  };
}
