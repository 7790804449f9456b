import { useReducer } from 'react';

import { usePdfPicker, usePdfRelease } from '@/picking';
import { useNamingDefaults } from '@/preferences';
import { useSaveActions, type JobResult } from '@/saving';
import { useServices } from '@/services';

import { openDocuments } from '../domain/openDocuments';
import { INITIAL_ORGANIZE_JOB, reduceOrganizeJob } from '../domain/organizeJob';
import {
  getOrganizedPdfName,
  planOrganizedPdfs,
} from '../domain/planOrganizedPdfs';

export function useOrganizeJob(onResult: (result: JobResult) => void) {
  const services = useServices();
  const defaults = useNamingDefaults();
  const [job, dispatch] = useReducer(reduceOrganizeJob, INITIAL_ORGANIZE_JOB);
  usePdfRelease(job.documents);

  const pickPdfs = usePdfPicker(
    { allowsMultiple: true },
    async (files, context) => {
      dispatch({
        type: 'opened',
        ...(await openDocuments(services, files, job.documents, context)),
      });
    },
  );

  const firstIncludedIndex = Math.max(
    0,
    job.pages.findIndex((page) => page.isIncluded),
  );
  const firstFileName = getOrganizedPdfName(job, firstIncludedIndex, defaults);
  const saveActions = useSaveActions({
    createPlan: () => ({
      outputs: planOrganizedPdfs(services.appFiles, job, defaults),
      history: {
        tool: 'organizePdf',
        summary: `Organized into ${firstFileName}`,
      },
    }),
    onResult,
  });
  return { job, dispatch, firstFileName, pickPdfs, saveActions };
}
