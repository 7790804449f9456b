/** Spacing class `n` is `n * GRID_UNIT` points. */
export const GRID_UNIT = 4;

export const radiusTokens = { sm: 10, md: 16, lg: 20 };

/** The width of the centered column on a tablet. */
export const MAX_CONTENT_WIDTH = 640;

export const SCREEN_PADDING = 4 * GRID_UNIT;

export const MIN_TARGET_SIZE = 11 * GRID_UNIT;
