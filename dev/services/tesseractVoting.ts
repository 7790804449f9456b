import {
  getMeanConfidence,
  joinWords,
  type RecognizedWord,
  type WordLine,
} from './tesseractLines';

// In line heights.
const MAX_BASELINE_OFFSET = 0.45;
const MAX_NEIGHBOR_GAP = 0.8;
const MIN_WORD_OVERLAP = 0.1;

function areNeighbors(first: RecognizedWord, second: RecognizedWord): boolean {
  const lineHeight = Math.min(first.lineHeight, second.lineHeight);
  const gap = Math.max(first.x0, second.x0) - Math.min(first.x1, second.x1);
  return (
    Math.abs(first.baselineY - second.baselineY) <
      MAX_BASELINE_OFFSET * lineHeight && gap < MAX_NEIGHBOR_GAP * lineHeight
  );
}

/** Adds each word to the line of an earlier pass that it touches, if any. */
function alignLines(passes: WordLine[][]): RecognizedWord[][] {
  const lines: RecognizedWord[][] = [];
  for (const passLine of passes.flat()) {
    const newLine: RecognizedWord[] = [];
    for (const word of passLine) {
      const earlierLine = lines.find((line) =>
        line.some(
          (other) =>
            other.passIndex < word.passIndex && areNeighbors(other, word),
        ),
      );
      (earlierLine ?? newLine).push(word);
    }
    if (newLine.length > 0) lines.push(newLine);
  }
  return lines;
}

function groupOverlappingWords(words: RecognizedWord[]): RecognizedWord[][] {
  const groups: RecognizedWord[][] = [];
  let groupRight = -Infinity;
  for (const word of [...words].sort((first, second) => first.x0 - second.x0)) {
    const minOverlap = Math.min(
      MIN_WORD_OVERLAP * word.lineHeight,
      (word.x1 - word.x0) / 2,
    );
    if (groupRight - word.x0 >= minOverlap)
      groups[groups.length - 1].push(word);
    else groups.push([word]);
    groupRight = Math.max(groupRight, word.x1);
  }
  return groups;
}

/** Passes that read the same text pool their confidence. */
function selectReading(group: RecognizedWord[]): RecognizedWord[] {
  const passIndexes = new Set(group.map(({ passIndex }) => passIndex));
  const readings = [...passIndexes].map((index) =>
    group.filter(({ passIndex }) => passIndex === index),
  );
  // A pass that skipped most of the group must not win with one easy word.
  const getSpan = (reading: RecognizedWord[]) =>
    reading[reading.length - 1].x1 - reading[0].x0;
  const getScore = (reading: RecognizedWord[]) =>
    readings
      .filter((other) => joinWords(other) === joinWords(reading))
      .reduce(
        (sum, other) => sum + getMeanConfidence(other) * getSpan(other),
        0,
      );
  return readings.reduce((best, reading) =>
    getScore(reading) > getScore(best) ? reading : best,
  );
}

/** Combines several passes over one image by a vote on each word. */
export function mergePasses(passes: WordLine[][]): WordLine[] {
  return alignLines(passes).map((words) =>
    groupOverlappingWords(words).flatMap(selectReading),
  );
}
