import { useReducer } from 'react';

import { BYTES_PER_MEGABYTE, formatByteSize } from '@/lib/format';
import {
  createRejection,
  openPickedPdf,
  usePdfPicker,
  usePdfRelease,
} from '@/picking';
import { useNamingDefaults } from '@/preferences';
import { useSaveActions, type JobResult } from '@/saving';
import { useServices } from '@/services';

import { createPdfExportJob, reducePdfExportJob } from '../domain/pdfExportJob';
import { getPageImageName, planPageImages } from '../domain/planPageImages';

const MAX_PDF_BYTES = 500 * BYTES_PER_MEGABYTE;
const SIZE_LIMIT = {
  maxBytes: MAX_PDF_BYTES,
  message: `This PDF is over the ${formatByteSize(MAX_PDF_BYTES)} limit`,
};

export function usePdfExportJob(onResult: (result: JobResult) => void) {
  const services = useServices();
  const defaults = useNamingDefaults();
  const [job, dispatch] = useReducer(
    reducePdfExportJob,
    undefined,
    createPdfExportJob,
  );
  usePdfRelease(job.pdfUri === null ? [] : [{ uri: job.pdfUri }]);

  const pickPdf = usePdfPicker({ allowsMultiple: false }, async ([file]) => {
    try {
      dispatch({
        type: 'opened',
        pdf: await openPickedPdf(services, file, SIZE_LIMIT),
      });
    } catch (error) {
      dispatch({
        type: 'rejected',
        rejection: createRejection(file.name, error),
      });
    }
  });

  const saveActions = useSaveActions({
    createPlan: () => ({
      outputs: planPageImages(services.pdfRenderer, job, defaults),
      history: { tool: 'pdfToImage', summary: `Exported ${job.pdfName}` },
    }),
    onStateChange: (runState) =>
      dispatch({ type: 'runStateChanged', runState }),
    onResult,
  });
  const firstFileName = getPageImageName(
    job,
    job.selectedPages[0] ?? 1,
    defaults,
  );
  return { job, dispatch, firstFileName, pickPdf, saveActions };
}
