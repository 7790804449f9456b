/** A run of text without a column gap, in pixels corrected for skew. */
export interface Cell {
  text: string;
  /** The result of `splitWords(text)`. */
  words: string[];
  /** `text` folded and with digits repaired; empty when it has no digit. */
  numericText: string;
  left: number;
  right: number;
  centerY: number;
  height: number;
}

/** The cells on one baseline, from left to right. Never empty. */
export type Row = Cell[];

export interface Candidate {
  value: string;
  score: number;
  /** Whether the evidence suffices when no other candidate scores close. */
  isWellSupported: boolean;
}

/** `error` is written for users and shown verbatim. */
export type ParsedFieldValue = { value: string } | { error: string };
