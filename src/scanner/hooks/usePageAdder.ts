import type { CameraView } from 'expo-camera';
import { useState } from 'react';

import { detectPageCorners } from '@/imaging/domain/page-detection/detectPageCorners';
import type { Quad } from '@/imaging/types';
import { releaseTemporaryFile } from '@/lib/temporaryFiles';
import { getLocalDateTime } from '@/naming/domain/dateFormats';
import { useImagePicker, type ImageSelection, type Rejection } from '@/picking';
import { collectRejections } from '@/picking/domain/rejections';
import { useServices } from '@/services';
import { useTaskRunner } from '@/tasks';
import { raceWithCancellation } from '@/tasks/domain/cancellation';

import { createDraftPage } from '../domain/createDraftPage';
import { FULL_CORNERS, GUIDE_CORNERS } from '../domain/cropGeometry';
import type { DraftPage, PageOrigin } from '../types';
import { useScanDraft } from './scanContexts';

/** With `replacedPageId`, the one new page takes that page's index. */
export function usePageAdder(
  replacedPageId: string | undefined,
  onAdded: (pageIds: string[]) => void,
) {
  const services = useServices();
  const runTask = useTaskRunner();
  const { dispatch, deletePage } = useScanDraft();
  const [rejections, setRejections] = useState<Rejection[]>([]);

  async function addPage(uri: string, origin: PageOrigin): Promise<DraftPage> {
    const page = await createDraftPage(services, uri, origin).finally(() =>
      releaseTemporaryFile(services.appFiles, uri),
    );
    dispatch({ type: 'added', page, afterPageId: replacedPageId });
    if (replacedPageId) await deletePage(replacedPageId);
    return page;
  }

  async function detectCorners(
    page: DraftPage,
    fallbackCorners: Quad,
  ): Promise<void> {
    const corners = await detectPageCorners(services, page.imageUri).catch(
      () => null,
    );
    dispatch({
      type: 'detected',
      pageId: page.id,
      corners: corners ?? fallbackCorners,
    });
  }

  async function capturePage(camera: CameraView): Promise<void> {
    const page = await runTask('Capturing', async ({ signal }) => {
      const { uri } = await raceWithCancellation(
        camera.takePictureAsync({ imageType: 'jpg' }),
        signal,
      );
      return addPage(uri, {
        originalName: null,
        dateTaken: getLocalDateTime(new Date()),
        cameraModel: null,
      });
    });
    if (!page) return;
    detectCorners(page, GUIDE_CORNERS);
    onAdded([page.id]);
  }

  async function addSelection({
    images,
    rejections: pickRejections,
  }: ImageSelection): Promise<void> {
    const pageIds: string[] = [];
    const files = images.map((image) => ({
      ...image,
      name: image.originalName,
    }));
    const failures = await runTask('Importing', (context) =>
      collectRejections(
        files,
        context,
        async ({ uri, originalName, metadata: { dateTaken, cameraModel } }) => {
          const page = await addPage(uri, {
            originalName,
            dateTaken,
            cameraModel,
          });
          pageIds.push(page.id);
          // Several pages skip the crop screen, so an unsure one must stay whole.
          if (files.length + pickRejections.length > 1)
            await detectCorners(page, FULL_CORNERS);
          else detectCorners(page, GUIDE_CORNERS);
        },
      ),
    );
    const allRejections = [...pickRejections, ...(failures ?? [])];
    setRejections(allRejections);
    if (pageIds.length > 0 && allRejections.length === 0) onAdded(pageIds);
  }

  const limits = {
    maxImageCount: replacedPageId ? 1 : Infinity,
    maxTotalBytes: Infinity,
  };
  return {
    rejections,
    capturePage,
    importPages: useImagePicker([], limits, addSelection),
  };
}
