import { getSupport, type LineProfile } from './lineProfiles';
import { getAngleSine, getCrossingPosition, getLinePoint } from './lines';
import type { Size } from '../../types';

/** Corners are between 45° and 135°. */
const MIN_CORNER_SINE = 0.7;
/** Perspective makes opposite sides converge by up to 37°. */
const MAX_OPPOSITE_SINE = 0.6;
/** How far a corner may lie outside the image, as a fraction of its size. */
const MAX_CORNER_OVERHANG = 0.15;
const MIN_SIDE_LENGTH = 30;
const MIN_SIDE_SUPPORT = 0.2;
/** The part of a side outside the image is neither confirmed nor refuted. */
const HIDDEN_SIDE_SUPPORT = 0.4;

// The stretch beyond a corner, in pixels, on which an edge should have ended.
const OVERSHOOT_START = 4;
const OVERSHOOT_END = 24;
const OVERSHOOT_PENALTY = 0.25;

/** Four lines that enclose a region. */
export interface Outline {
  /** In order around the region, in either direction. */
  profiles: LineProfile[];
  /** The geometric mean of the sides' scores, from 0 to 1. */
  score: number;
}

interface LineNode {
  index: number;
  profile: LineProfile;
  /** Where each other node crosses this one. NaN when it forms no corner. */
  cornerPositions: number[];
}

function getCornerPosition(
  { width, height }: Size,
  { line }: LineProfile,
  { line: other }: LineProfile,
): number {
  if (Math.abs(getAngleSine(line, other)) < MIN_CORNER_SINE) return NaN;
  const position = getCrossingPosition(line, other);
  const corner = getLinePoint(line, position);
  const isNearImage =
    Math.abs(corner[0] / width - 0.5) < 0.5 + MAX_CORNER_OVERHANG &&
    Math.abs(corner[1] / height - 0.5) < 0.5 + MAX_CORNER_OVERHANG;
  return isNearImage ? position : NaN;
}

/**
 * Scores the part of `node` between two neighbors, or returns 0 to reject it.
 * A page's edge ends at its corners, unlike a stripe or the edge of a desk.
 */
function scoreSide(node: LineNode, previous: LineNode, next: LineNode): number {
  const from = node.cornerPositions[previous.index];
  const to = node.cornerPositions[next.index];
  const start = from < to ? from : to;
  const end = from < to ? to : from;
  const isLongEnough = end - start >= MIN_SIDE_LENGTH;
  if (!isLongEnough) return 0;
  const { profile } = node;
  const support = getSupport(profile, start, end, HIDDEN_SIDE_SUPPORT);
  if (support < MIN_SIDE_SUPPORT) return 0;
  if (profile.isImageBorder) return support;
  const overshoot =
    getSupport(profile, start - OVERSHOOT_END, start - OVERSHOOT_START, 0) +
    getSupport(profile, end + OVERSHOOT_START, end + OVERSHOOT_END, 0);
  return support * (1 - OVERSHOOT_PENALTY * overshoot);
}

/** Closes the opposite sides `first` and `third` with pairs of `nodes`. */
function closeOutlines(
  first: LineNode,
  third: LineNode,
  nodes: LineNode[],
): Outline[] {
  const outlines: Outline[] = [];
  const connectors: { node: LineNode; score: number }[] = [];
  nodes.forEach((second) => {
    const secondScore = scoreSide(second, first, third);
    if (secondScore === 0) return;
    connectors.forEach(({ node: fourth, score: fourthScore }) => {
      const firstScore = scoreSide(first, fourth, second);
      if (firstScore === 0) return;
      const thirdScore = scoreSide(third, second, fourth);
      if (thirdScore === 0) return;
      outlines.push({
        profiles: [
          first.profile,
          second.profile,
          third.profile,
          fourth.profile,
        ],
        score: (firstScore * secondScore * thirdScore * fourthScore) ** 0.25,
      });
    });
    connectors.push({ node: second, score: secondScore });
  });
  return outlines;
}

/** Lists every cycle of four lines whose sides all follow edges. */
export function findOutlines(size: Size, profiles: LineProfile[]): Outline[] {
  const nodes = profiles.map((profile, index) => ({
    index,
    profile,
    cornerPositions: profiles.map((other) =>
      getCornerPosition(size, profile, other),
    ),
  }));
  // Starting each cycle at its lowest index lists it exactly once.
  return nodes.flatMap((first) => {
    const laterNodes = nodes.slice(first.index + 1);
    const neighbors = laterNodes.filter(
      ({ index }) => !Number.isNaN(first.cornerPositions[index]),
    );
    const isOpposite = ({ profile }: LineNode) =>
      Math.abs(getAngleSine(first.profile.line, profile.line)) <
      MAX_OPPOSITE_SINE;
    return laterNodes
      .filter(isOpposite)
      .flatMap((third) => closeOutlines(first, third, neighbors));
  });
}
