import { useExclusiveAction } from '@/components';
import { releaseTemporaryFile } from '@/lib/temporaryFiles';
import { useServices, type PickedFile } from '@/services';
import { useTaskRunner } from '@/tasks';

import { addPickedImages } from '../domain/addPickedImages';
import { createPickerRejection } from '../domain/rejections';
import type {
  ImageOrigin,
  ImageSelection,
  SelectedImage,
  SelectionLimits,
} from '../types';

/** `onSelect` receives the extended selection, unless the picker is cancelled. */
export function useImagePicker(
  currentImages: SelectedImage[],
  limits: SelectionLimits,
  onSelect: (selection: ImageSelection) => unknown,
) {
  const { filePicker, sourceReader, appFiles } = useServices();
  const runTask = useTaskRunner();
  const runExclusively = useExclusiveAction();

  function openPicker(origin: ImageOrigin): Promise<PickedFile[]> {
    const options = { allowsMultiple: limits.maxImageCount > 1 };
    return origin === 'gallery'
      ? filePicker.pickGalleryImages(options)
      : filePicker.pickDocuments('image', options);
  }

  async function checkFiles(
    files: PickedFile[],
    origin: ImageOrigin,
  ): Promise<ImageSelection | null> {
    if (files.length === 0) return null;
    const mayHideNames =
      origin === 'gallery' && filePicker.behavior.hidesGalleryNames;
    const selection = await runTask('Checking photos', (context) =>
      addPickedImages(
        sourceReader,
        { files, currentImages, limits, mayHideNames },
        context,
      ),
    );
    const keptUris = new Set(
      (selection?.images ?? currentImages).map((image) => image.uri),
    );
    for (const { uri } of files) {
      if (!keptUris.has(uri)) releaseTemporaryFile(appFiles, uri);
    }
    return selection;
  }

  return function pickImages(origin: ImageOrigin): Promise<void> {
    return runExclusively(async () => {
      const selection = await openPicker(origin).then(
        (files) => checkFiles(files, origin),
        (error) => ({
          images: currentImages,
          rejections: [createPickerRejection(error)],
        }),
      );
      if (selection) await onSelect(selection);
    });
  };
}
