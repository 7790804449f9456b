import { createId } from '@/lib/createId';
import { collectRejections } from '@/picking/domain/rejections';
import {
  raceWithCancellation,
  throwIfCancelled,
} from '@/tasks/domain/cancellation';
import type { TaskContext } from '@/tasks/types';

import type { OcrOutcome, OcrResult, OcrSource } from '../types';

/** Recognizes `sources` in order. One that fails is reported, and the rest continue. */
export async function recognizeSources(
  sources: OcrSource[],
  context: TaskContext,
): Promise<OcrOutcome> {
  const results: OcrResult[] = [];
  const failures = await collectRejections(sources, context, async (source) => {
    const { text, blocks } = await raceWithCancellation(
      source.recognizeText(),
      context.signal,
    );
    results.push({
      id: createId(),
      sourceUri: source.uri,
      text,
      blocks,
      createdAt: new Date().toISOString(),
    });
  });
  throwIfCancelled(context.signal);
  return { results, failures };
}

/** Pages are separated by an empty line. */
export function joinResultTexts(results: OcrResult[]): string {
  return results
    .map((result) => result.text.trim())
    .filter((text) => text !== '')
    .join('\n\n');
}

export function countTextLines(text: string): number {
  return text.split('\n').filter((line) => line.trim() !== '').length;
}
