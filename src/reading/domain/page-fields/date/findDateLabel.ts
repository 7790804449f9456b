import type { Cell } from '../types';
import { matchDateLabels } from './dateVocabulary';

const MAX_LABEL_WORD_COUNT = 5;

function classifyLabel(words: string[]) {
  const [nearest, previous] = matchDateLabels(
    words.slice(-MAX_LABEL_WORD_COUNT),
  ).reverse();
  // The qualifier decides in "due date" and "previous statement date".
  const isQualified =
    previous?.category === 'unrelated' && previous.end === nearest.start;
  return isQualified ? 'unrelated' : nearest?.category;
}

/** A cell with a number in it already has its own value. */
function isBareLabel(cell: Cell | undefined): cell is Cell {
  return (
    cell !== undefined &&
    cell.words.length <= MAX_LABEL_WORD_COUNT &&
    !/\d\d/.test(cell.text)
  );
}

/** Classifies the words before a date, or else the first labeled neighbor. */
export function findDateLabel(
  precedingWords: string[],
  neighbors: (Cell | undefined)[],
) {
  const neighborWords = neighbors.filter(isBareLabel).map((cell) => cell.words);
  return [precedingWords, ...neighborWords].map(classifyLabel).find(Boolean);
}
