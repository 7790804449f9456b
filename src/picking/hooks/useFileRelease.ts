import { useEffect, useRef } from 'react';

import { releaseTemporaryFile } from '@/lib/temporaryFiles';
import { useServices, type Services } from '@/services';

import { closePickedPdf } from '../domain/openPickedPdf';
import type { SelectedImage, SelectedPdf } from '../types';

/** Calls `releaseFile` for each URI that leaves `files`, and for all on unmount. */
function useFileRelease(
  files: { uri: string }[],
  releaseFile: (services: Services, uri: string) => void,
): void {
  const services = useServices();
  const heldUrisRef = useRef<string[]>([]);

  useEffect(() => {
    const uris = files.map((file) => file.uri);
    for (const uri of heldUrisRef.current) {
      if (!uris.includes(uri)) releaseFile(services, uri);
    }
    heldUrisRef.current = uris;
  }, [files, releaseFile, services]);

  useEffect(() => {
    return () =>
      heldUrisRef.current.forEach((uri) => releaseFile(services, uri));
  }, [releaseFile, services]);
}

function releasePickerCopy({ appFiles }: Services, uri: string): void {
  releaseTemporaryFile(appFiles, uri);
}

/** Deletes the picker's cache copy of an image once it is deselected. */
export function useImageRelease(images: SelectedImage[]): void {
  useFileRelease(images, releasePickerCopy);
}

/** Closes a PDF and deletes its cache copy once it is deselected. */
export function usePdfRelease(pdfs: Pick<SelectedPdf, 'uri'>[]): void {
  useFileRelease(pdfs, closePickedPdf);
}
