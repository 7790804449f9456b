// Hebrew and Arabic letters with their marks, and the spaces between such words.
const RIGHT_TO_LEFT_RUN_PATTERN =
  /[\u0590-\u065f\u066e-\u06ef]+(?: [\u0590-\u065f\u066e-\u06ef]+)*/g;

/** A PDF stores characters from left to right, and readers reorder them. */
export function listVisualCharacters(line: string): string[] {
  return [
    ...line.replace(RIGHT_TO_LEFT_RUN_PATTERN, (run) =>
      [...run].reverse().join(''),
    ),
  ];
}
