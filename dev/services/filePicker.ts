import type { FilePicker, PickedFile, PickOptions } from '@/services/types';

import { createBlobUri } from './blobUris';

const ACCEPTED_TYPES = { image: 'image/*', pdf: 'application/pdf' };

function pickFiles(
  kind: keyof typeof ACCEPTED_TYPES,
  { allowsMultiple }: PickOptions,
): Promise<PickedFile[]> {
  const input = document.createElement('input');
  Object.assign(input, {
    type: 'file',
    hidden: true,
    accept: ACCEPTED_TYPES[kind],
    multiple: allowsMultiple,
  });
  // A detached input can be garbage collected while its dialog is open.
  document.body.append(input);
  return new Promise((resolve) => {
    function resolveFiles() {
      const files = Array.from(input.files ?? []);
      input.remove();
      resolve(
        files.map((file) => ({
          uri: createBlobUri(file),
          name: file.name,
          mimeType: file.type,
          sizeBytes: file.size,
        })),
      );
    }
    input.addEventListener('change', resolveFiles);
    input.addEventListener('cancel', resolveFiles);
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  behavior: {
    hidesGalleryNames: false,
    redactsLocation: false,
    convertsHeicToJpeg: false,
  },
  pickGalleryImages: (options) => pickFiles('image', options),
  pickDocuments: pickFiles,
  requestMediaLocationPermission: async () => true,
};
