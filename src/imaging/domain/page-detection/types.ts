import type { Quad, Size } from '../../types';

/** RGBA bitmaps that Skia derives from a photo. */
export interface FeatureMaps extends Size {
  /**
   * Edges, one pixel wide. Red is the contrast, or 0 off an edge. Green is the
   * angle of the normal, where 0 to 255 spans 0 to π. Blue is the subpixel
   * offset along the normal, where 0 to 255 spans -0.5 to 0.5.
   */
  edges: ArrayLike<number>;
  /**
   * The photo without thin dark strokes, so that text has the color of its
   * paper. It has half the width and height, rounded up.
   */
  surfaces: ArrayLike<number>;
  /** The unmodified photo. */
  pixels: ArrayLike<number>;
}

/** An infinite line through (x, y). The direction is a unit vector. */
export interface Line {
  x: number;
  y: number;
  directionX: number;
  directionY: number;
}

/** A line that may carry one side of the page. */
export interface EdgeLine {
  line: Line;
  /** How many pixels a curved edge deviates from `line`. 0 when straight. */
  bend: number;
  /** The image's own borders bound a page that leaves the frame. */
  isImageBorder: boolean;
}

export type Color = [red: number, green: number, blue: number];

export interface QuadCandidate {
  /** Clockwise, in pixels of the feature maps, from any corner. */
  corners: Quad;
  /** Each runs from the corner with the same index to the next corner. */
  edgeLines: EdgeLine[];
  /** 1 when edges cover all four sides and end at the corners. */
  outlineScore: number;
}
