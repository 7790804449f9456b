import { useEffect, useEffectEvent, useState } from 'react';

import { useRecordJob } from '@/history';
import type { ScanPage } from '@/imaging';
import { splitFileName } from '@/naming/domain/fileNames';
import { useImagePicker, useImageRelease, type SelectedImage } from '@/picking';
import { useRecognizer } from '@/reading';
import { useTaskRunner } from '@/tasks';

import { recognizeSources } from '../domain/recognizeSources';
import type { OcrOutcome, OcrSource } from '../types';

const SINGLE_IMAGE_LIMITS = { maxImageCount: 1, maxTotalBytes: Infinity };

interface OcrJob {
  title: string;
  outputName: string;
  images: SelectedImage[];
  sources: OcrSource[];
  /** Null until recognition has completed. */
  outcome: OcrOutcome | null;
}

export function useOcrJob(scanPages: ScanPage[]) {
  const { recognizePhoto, recognizeScanPage } = useRecognizer();
  const runTask = useTaskRunner();
  const recordJob = useRecordJob();
  const [job, setJob] = useState<OcrJob>(() => ({
    title: 'Scan',
    outputName: 'Scan',
    images: [],
    sources: scanPages.map((page, index) => ({
      name: `Page ${index + 1}`,
      uri: page.imageUri,
      recognizeText: () => recognizeScanPage(page),
    })),
    outcome: null,
  }));
  useImageRelease(job.images);

  function runRecognition(pendingJob: OcrJob) {
    if (pendingJob.sources.length === 0) return;
    runTask('Reading text', async (context) => {
      const outcome = await recognizeSources(pendingJob.sources, context);
      setJob({ ...pendingJob, outcome });
      const fileCount = outcome.results.filter(
        (result) => result.text !== '',
      ).length;
      if (fileCount > 0)
        recordJob({
          tool: 'ocr',
          summary: `Read text from ${pendingJob.title}`,
          fileCount,
        });
    });
  }

  const pickImage = useImagePicker(
    [],
    SINGLE_IMAGE_LIMITS,
    ({ images, rejections }) => {
      const title = images[0]?.originalName ?? rejections[0]?.name;
      if (title === undefined) return;
      const pickedJob: OcrJob = {
        title,
        outputName: splitFileName(title).stem,
        images,
        sources: images.map(({ originalName, uri }) => ({
          name: originalName,
          uri,
          recognizeText: () => recognizePhoto(uri),
        })),
        outcome:
          images.length === 0 ? { results: [], failures: rejections } : null,
      };
      setJob(pickedJob);
      runRecognition(pickedJob);
    },
  );

  const recognizeInitialSources = useEffectEvent(() => runRecognition(job));
  useEffect(() => {
    recognizeInitialSources();
  }, []);

  return {
    job,
    pickImage,
    // A file that was rejected has to be picked again.
    retryRecognition: () =>
      job.sources.length > 0 ? runRecognition(job) : pickImage('files'),
    setOutputName: (outputName: string) => setJob({ ...job, outputName }),
  };
}
