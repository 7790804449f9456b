/** The longest input that the text tools accept, in UTF-16 code units. */
export const MAX_TEXT_LENGTH = 2_000_000;
