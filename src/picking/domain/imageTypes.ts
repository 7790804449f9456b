import type { ImageExtension, ImageFormat } from '@/imaging/types';
import { UserFacingError } from '@/lib/errors';
import { splitFileName } from '@/naming/domain/fileNames';
import type { PickedFile } from '@/services/types';

const IMAGE_TYPES: Record<
  ImageFormat,
  { label: string; extensions: ImageExtension[]; mimeTypes: string[] }
> = {
  jpeg: {
    label: 'JPEG',
    extensions: ['jpg', 'jpeg'],
    mimeTypes: ['image/jpeg', 'image/jpg', 'image/pjpeg'],
  },
  png: {
    label: 'PNG',
    extensions: ['png'],
    mimeTypes: ['image/png', 'image/x-png', 'image/apng'],
  },
  webp: { label: 'WebP', extensions: ['webp'], mimeTypes: ['image/webp'] },
};

// Providers report these when they do not know the type.
const GENERIC_MIME_TYPES = [
  '',
  '*/*',
  'image/*',
  'application/octet-stream',
  'binary/octet-stream',
];

const ACCEPTED_EXTENSIONS: string[] = Object.values(IMAGE_TYPES).flatMap(
  (type) => type.extensions,
);
const ACCEPTED_MIME_TYPES = [
  ...Object.values(IMAGE_TYPES).flatMap((type) => type.mimeTypes),
  ...GENERIC_MIME_TYPES,
];

function getBaseMimeType(file: PickedFile): string {
  return (file.mimeType ?? '').split(';')[0].trim().toLowerCase();
}

/** Checks the name and MIME type, before any byte of `file` is read. */
export function verifyDeclaredType(file: PickedFile): void {
  const extension =
    file.name === null ? null : splitFileName(file.name).extension;
  if (extension === 'heic' || extension === 'heif') {
    throw new UserFacingError(
      'HEIC files are not supported. On an iPhone, pick the photo with “Choose photos” and it arrives as a JPEG.',
    );
  }
  const hasAcceptedExtension =
    extension === null || ACCEPTED_EXTENSIONS.includes(extension);
  if (
    !hasAcceptedExtension ||
    !ACCEPTED_MIME_TYPES.includes(getBaseMimeType(file))
  ) {
    throw new UserFacingError(
      'Invalid file type. Only JPG, JPEG, PNG and WebP are supported.',
    );
  }
}

/** Returns the lowercase extension, or throws when it contradicts `format`. */
export function resolveExtension(
  file: PickedFile,
  format: ImageFormat,
): ImageExtension {
  const { label, extensions, mimeTypes } = IMAGE_TYPES[format];
  const declaredExtension =
    file.name === null ? extensions[0] : splitFileName(file.name).extension;
  const extension = extensions.find(
    (candidate) => candidate === declaredExtension,
  );
  if (!extension) {
    throw new UserFacingError(
      `This file is named .${declaredExtension} but contains a ${label} image`,
    );
  }
  const mimeType = getBaseMimeType(file);
  if (![...mimeTypes, ...GENERIC_MIME_TYPES].includes(mimeType)) {
    throw new UserFacingError(
      `This file is labeled ${mimeType} but contains a ${label} image`,
    );
  }
  return extension;
}
