import { UserFacingError } from '@/lib/errors';
import { formatByteSize } from '@/lib/format';
import type { PickedFile, SourceReader } from '@/services/types';
import type { TaskContext } from '@/tasks/types';

import type { ImageSelection, SelectedImage, SelectionLimits } from '../types';
import { inspectImage } from './inspectImage';
import { collectRejections } from './rejections';

interface PickedBatch {
  files: PickedFile[];
  currentImages: SelectedImage[];
  limits: SelectionLimits;
  /** True for a picker that can hide names. Its files replace no image. */
  mayHideNames: boolean;
}

export function sumSizeBytes(files: { sizeBytes: number }[]): number {
  return files.reduce((total, file) => total + file.sizeBytes, 0);
}

/** Whether `candidate` is another read of an `image` that lost its name or location. */
function isRereadOf(image: SelectedImage, candidate: SelectedImage): boolean {
  const hasLostData =
    image.isNameHidden ||
    (image.metadata.location === 'redacted' &&
      image.originalName === candidate.originalName);
  // Redaction zeroes bytes in place, so the size still identifies the photo.
  return (
    hasLostData &&
    image.sizeBytes === candidate.sizeBytes &&
    image.metadata.width === candidate.metadata.width &&
    image.metadata.dateTaken === candidate.metadata.dateTaken &&
    image.metadata.subSeconds === candidate.metadata.subSeconds
  );
}

function addImage(
  images: SelectedImage[],
  image: SelectedImage,
  { currentImages, limits, mayHideNames }: PickedBatch,
): SelectedImage[] {
  const replacedImage = images.find(
    (existing) =>
      !mayHideNames &&
      currentImages.includes(existing) &&
      isRereadOf(existing, image),
  );
  if (replacedImage) {
    return images.map((existing) =>
      existing === replacedImage
        ? { ...existing, ...image, id: existing.id }
        : existing,
    );
  }
  if (images.some((existing) => existing.uri === image.uri)) {
    throw new UserFacingError('Already selected');
  }
  if (images.length >= limits.maxImageCount) {
    throw new UserFacingError(
      `The ${limits.maxImageCount}-image limit was reached`,
    );
  }
  if (sumSizeBytes([...images, image]) > limits.maxTotalBytes) {
    throw new UserFacingError(
      `Over the ${formatByteSize(limits.maxTotalBytes)} total limit`,
    );
  }
  return [...images, image];
}

/** Extends the selection in picking order. Cancelling keeps what was added. */
export async function addPickedImages(
  sourceReader: SourceReader,
  batch: PickedBatch,
  context: TaskContext,
): Promise<ImageSelection> {
  let images = batch.currentImages;
  const rejections = await collectRejections(
    batch.files,
    context,
    async (file) => {
      images = addImage(
        images,
        await inspectImage(sourceReader, file, batch.mayHideNames),
        batch,
      );
    },
  );
  return { images, rejections };
}
