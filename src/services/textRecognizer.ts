export type BoundingBox = [x: number, y: number, width: number, height: number];

/** One line of text. `box` is in pixels of the recognized image. */
export interface TextBlock {
  text: string;
  box: BoundingBox;
}

export interface RecognizedText {
  text: string;
  blocks: TextBlock[];
}

export interface TextRecognizer {
  /** Returns lines in the engine's order. Rejects when the engine fails. */
  recognize(uri: string): Promise<RecognizedText>;
}
