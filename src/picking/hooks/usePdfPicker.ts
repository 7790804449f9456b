import { useExclusiveAction } from '@/components';
import { releaseTemporaryFile } from '@/lib/temporaryFiles';
import { useServices, type PickedFile, type PickOptions } from '@/services';
import { useTaskRunner, type TaskContext } from '@/tasks';

/** `openFiles` runs as a task, unless the picker is cancelled. */
export function usePdfPicker(
  options: PickOptions,
  openFiles: (files: PickedFile[], context: TaskContext) => Promise<void>,
) {
  const { filePicker, appFiles } = useServices();
  const runTask = useTaskRunner();
  const runExclusively = useExclusiveAction();

  return function pickPdfs(): Promise<void> {
    return runExclusively(async () => {
      const files = await filePicker.pickDocuments('pdf', options);
      if (files.length === 0) return;
      await runTask('Opening', (context) => openFiles(files, context));
      // An opened PDF has its own copy, so the picker's is no longer needed.
      for (const { uri } of files) releaseTemporaryFile(appFiles, uri);
    });
  };
}
