import { getErrorMessage, UserFacingError } from '@/lib/errors';
import type { PickedFile } from '@/services/types';
import type { TaskContext } from '@/tasks/types';

import type { Rejection } from '../types';

export function createRejection(
  name: string | null,
  error: unknown,
): Rejection {
  return {
    name: name ?? 'Unnamed file',
    reason:
      error instanceof UserFacingError
        ? error.message
        : `It could not be read: ${getErrorMessage(error)}`,
  };
}

/** One unreadable file makes a picker reject without naming any file. */
export function createPickerRejection(error: unknown): Rejection {
  return createRejection('Your selection', error);
}

/** Passes each file to `acceptFile` until cancelled, and collects what it throws. */
export async function collectRejections<File extends Pick<PickedFile, 'name'>>(
  files: File[],
  { signal, reportProgress }: TaskContext,
  acceptFile: (file: File) => Promise<void>,
): Promise<Rejection[]> {
  const rejections: Rejection[] = [];
  for (const [index, file] of files.entries()) {
    if (signal.aborted) break;
    reportProgress(
      index / files.length,
      `File ${index + 1} of ${files.length}`,
    );
    await acceptFile(file).catch((error) => {
      if (!signal.aborted) rejections.push(createRejection(file.name, error));
    });
  }
  return rejections;
}
