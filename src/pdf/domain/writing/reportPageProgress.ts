import { formatInteger } from '@/lib/format';
import type { TaskContext } from '@/tasks/types';

export function reportPageProgress(
  context: TaskContext,
  pageIndex: number,
  pageCount: number,
): void {
  const detail = `Page ${formatInteger(pageIndex + 1)} of ${formatInteger(pageCount)}`;
  context.reportProgress(
    pageIndex / pageCount,
    pageCount > 1 ? detail : undefined,
  );
}
