import { useMemo, useState } from 'react';

import { useToast } from '@/components';
import { getErrorMessage } from '@/lib/errors';
import { getRequiredPageFields } from '@/naming/domain/rules';
import type { PageFieldName, PageFields, RenameBlock } from '@/naming/types';
import {
  extractPageFields,
  useDateOrder,
  type RecognizedPage,
} from '@/reading';
import { useTaskRunner, type TaskContext } from '@/tasks';
import { raceWithCancellation } from '@/tasks/domain/cancellation';

import {
  applyCorrections,
  type FieldCorrections,
} from '../domain/fieldCorrections';
import type { FieldRecognizer, PreviewSource } from '../types';

/** Changes when a page is cropped again, so that it is also read again. */
function getImageKey(source: PreviewSource): string {
  return JSON.stringify(source.image.identity);
}

/** Reads each source once, and only when `blocks` need a field of its page. */
export function usePageFields<Source extends PreviewSource>(
  baseSources: Source[],
  blocks: RenameBlock[],
  recognizeSource: (source: Source) => Promise<RecognizedPage>,
): FieldRecognizer<Source> {
  const runTask = useTaskRunner();
  const showToast = useToast();
  const dateOrder = useDateOrder();
  const [fieldsByImage, setFieldsByImage] = useState<
    Partial<Record<string, PageFields>>
  >({});
  const [correctionsById, setCorrectionsById] = useState<
    Partial<Record<string, FieldCorrections>>
  >({});
  const sources = useMemo(
    () =>
      baseSources.map((source) => {
        const fields = fieldsByImage[getImageKey(source)];
        return {
          ...source,
          pageFields:
            fields &&
            applyCorrections(fields, correctionsById[source.id] ?? {}),
        };
      }),
    [baseSources, fieldsByImage, correctionsById],
  );
  const unrecognizedSources =
    getRequiredPageFields(blocks).length > 0
      ? sources.filter((source) => !source.pageFields)
      : [];

  /** An unreadable page gets empty fields, which the user can then type. */
  async function recognizeFields(source: Source): Promise<PageFields> {
    try {
      return extractPageFields(
        (await recognizeSource(source)).blocks,
        dateOrder,
      );
    } catch (error) {
      showToast(
        `${source.originalName} could not be read: ${getErrorMessage(error)}`,
      );
      return extractPageFields([], dateOrder);
    }
  }

  async function recognizeRemainingSources({
    signal,
    reportProgress,
  }: TaskContext): Promise<boolean> {
    for (const [index, source] of unrecognizedSources.entries()) {
      reportProgress(
        index / unrecognizedSources.length,
        `Page ${index + 1} of ${unrecognizedSources.length}`,
      );
      const fields = await raceWithCancellation(
        recognizeFields(source),
        signal,
      );
      setFieldsByImage((current) => ({
        ...current,
        [getImageKey(source)]: fields,
      }));
    }
    return true;
  }

  async function recognizePages(): Promise<boolean> {
    return (
      unrecognizedSources.length === 0 ||
      ((await runTask('Reading pages', recognizeRemainingSources)) ?? false)
    );
  }

  function correctField(
    sourceId: string,
    fieldName: PageFieldName,
    value: string | null,
  ) {
    setCorrectionsById((current) => ({
      ...current,
      [sourceId]: { ...current[sourceId], [fieldName]: value },
    }));
  }

  return {
    sources,
    unrecognizedCount: unrecognizedSources.length,
    recognizePages,
    correctField,
  };
}
