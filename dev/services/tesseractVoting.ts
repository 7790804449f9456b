import {
  getMeanConfidence,
  joinWords,
  type RecognizedWord,
  splitAtWideGaps,
  type WordLine,
} from './tesseractLines';

const NEUTRAL_CONFIDENCE = 50;

// In line heights.
const MAX_VERTICAL_OFFSET = 0.45;
const MAX_NEIGHBOR_GAP = 0.8;
const MIN_WORD_OVERLAP = 0.1;

function areNeighbors(
  anchorWord: RecognizedWord,
  word: RecognizedWord,
): boolean {
  const gap =
    Math.max(anchorWord.x0, word.x0) - Math.min(anchorWord.x1, word.x1);
  // Specks can distort either the baseline or the box.
  const verticalOffset = Math.min(
    Math.abs(anchorWord.baselineY - word.baselineY),
    Math.abs(anchorWord.y0 + anchorWord.y1 - word.y0 - word.y1) / 2,
  );
  return (
    verticalOffset < MAX_VERTICAL_OFFSET * anchorWord.lineHeight &&
    gap < MAX_NEIGHBOR_GAP * anchorWord.lineHeight
  );
}

/** The most confident lines are anchors, and collect the words they touch. */
function alignLines(passes: WordLine[][]): RecognizedWord[][] {
  const getEvidence = (line: WordLine) =>
    (getMeanConfidence(line) - NEUTRAL_CONFIDENCE) * joinWords(line).length;
  const sortedLines = passes
    .flat()
    .sort((first, second) => getEvidence(second) - getEvidence(first));
  const groups: { anchor: WordLine; words: RecognizedWord[] }[] = [];
  for (const line of sortedLines) {
    const unmatchedWords: RecognizedWord[] = [];
    for (const word of line) {
      const group = groups.find(
        ({ anchor }) =>
          anchor[0].passIndex !== word.passIndex &&
          anchor.some((anchorWord) => areNeighbors(anchorWord, word)),
      );
      (group?.words ?? unmatchedWords).push(word);
    }
    for (const anchor of splitAtWideGaps(unmatchedWords))
      groups.push({ anchor, words: [...anchor] });
  }
  return groups.map(({ words }) => words);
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
  const listVotes = (reading: RecognizedWord[]) =>
    readings.filter((other) => joinWords(other) === joinWords(reading));
  const getScore = (reading: RecognizedWord[]) =>
    listVotes(reading).reduce(
      (sum, vote) => sum + getMeanConfidence(vote) * getSpan(vote),
      0,
    );
  const winner = readings.reduce((best, reading) =>
    getScore(reading) > getScore(best) ? reading : best,
  );
  const voteCount = listVotes(winner).length;
  return winner.map((word) => ({
    ...word,
    confidence: 100 * (1 - (1 - word.confidence / 100) ** voteCount),
  }));
}

/** Combines several passes over one image by a vote on each word. */
export function mergePasses(passes: WordLine[][]): WordLine[] {
  return alignLines(passes)
    .map((words) => groupOverlappingWords(words).flatMap(selectReading))
    .sort(([first], [second]) => first.baselineY - second.baselineY);
}
