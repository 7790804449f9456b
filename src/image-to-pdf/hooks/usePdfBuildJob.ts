import { useReducer } from 'react';

import { createFileName } from '@/naming/domain/typedNames';
import { writeImagePdf } from '@/pdf/domain/writeImagePdf';
import { BATCH_LIMITS, useImagePicker, useImageRelease } from '@/picking';
import { useRecognizer } from '@/reading';
import { useSaveActions, type JobPlan, type JobResult } from '@/saving';
import { useServices } from '@/services';

import { createPdfBuildJob, reducePdfBuildJob } from '../domain/pdfBuildJob';

export function usePdfBuildJob(onResult: (result: JobResult) => void) {
  const services = useServices();
  const { recognizePhoto } = useRecognizer();
  const [job, dispatch] = useReducer(
    reducePdfBuildJob,
    new Date(),
    createPdfBuildJob,
  );
  const fileName = createFileName(job.outputName, 'pdf');
  const pickImages = useImagePicker(job.images, BATCH_LIMITS, (selection) =>
    dispatch({ type: 'selected', selection }),
  );
  useImageRelease(job.images);

  function createPlan(): JobPlan {
    const request = {
      images: job.images.map(({ uri, originalName, rotation }) => ({
        uri,
        name: originalName,
        rotation,
      })),
      setup: job,
      quality: job.quality,
      recognizeText: job.isSearchable ? recognizePhoto : undefined,
    };
    return {
      outputs: [
        {
          id: job.id,
          name: fileName,
          produceFile: (context) => writeImagePdf(services, request, context),
        },
      ],
      history: { tool: 'imageToPdf', summary: `Created ${fileName}` },
    };
  }

  const saveActions = useSaveActions({
    createPlan,
    onStateChange: (runState) =>
      dispatch({ type: 'runStateChanged', runState }),
    onResult,
  });
  return { job, dispatch, fileName, pickImages, saveActions };
}
