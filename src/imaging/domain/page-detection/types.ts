import type { Quad, Size } from '../../types';

/** Two RGBA bitmaps of the same size that Skia derives from a photo. */
export interface FeatureMaps extends Size {
  /**
   * Edges, one pixel wide. Red is the contrast, or 0 off an edge. Green is the
   * angle of the normal, where 0 to 255 spans 0 to π. Blue is the subpixel
   * offset along the normal, where 0 to 255 spans -0.5 to 0.5.
   */
  edges: Uint8Array;
  /**
   * The photo without thin dark strokes, so that text has the color of its
   * paper.
   */
  surfaces: Uint8Array;
  /** The unmodified photo. */
  pixels: Uint8Array;
}

/** An infinite line through (x, y). The direction is a unit vector. */
export interface Line {
  x: number;
  y: number;
  directionX: number;
  directionY: number;
}

export type Color = [red: number, green: number, blue: number];

export interface QuadCandidate {
  /** Clockwise, in pixels of the feature maps, from any corner. */
  corners: Quad;
  /** How many sides are borders of the image instead of edges in it. */
  borderSideCount: number;
  /** 1 when edges cover all four sides and end at the corners. */
  outlineScore: number;
}
