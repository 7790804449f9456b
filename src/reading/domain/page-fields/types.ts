/** Coordinates are in pixels, corrected for the skew of the page. */
export interface PositionedText {
  text: string;
  left: number;
  right: number;
  centerY: number;
  height: number;
}

/** A run of text without a column gap. */
export interface Cell extends PositionedText {
  /** The result of `splitWords(text)`. */
  words: string[];
  /** `text` folded and with digits repaired; empty when it has no digit. */
  numericText: string;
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
