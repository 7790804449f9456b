import type { ExifOrientation, Rotation, Size } from '../types';

export function rotateClockwise(rotation: Rotation): Rotation {
  return ((rotation + 90) % 360) as Rotation;
}

export function getRotatedSize(
  { width, height }: Size,
  rotation: Rotation,
): Size {
  return rotation % 180 === 0
    ? { width, height }
    : { width: height, height: width };
}

/** Orientations 5 to 8 transpose the image. */
export function getDisplayedSize(
  storedSize: Size,
  orientation: ExifOrientation,
): Size {
  return getRotatedSize(storedSize, orientation >= 5 ? 90 : 0);
}
