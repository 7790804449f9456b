import type { OutputDirectory } from '@/services/types';
import type { TaskContext } from '@/tasks/types';

/** An input that was omitted from an output, such as one image of a PDF. */
export interface InputFailure {
  name: string;
  error: string;
}

export interface ProducedFile {
  uri: string;
  /** True when the runner must delete `uri` after copying it. */
  isTemporary: boolean;
  inputFailures?: InputFailure[];
  /** User-facing remarks about a file that was still written. */
  warnings?: string[];
}

export interface PlannedOutput {
  id: string;
  /** The final file name. Its extension determines the MIME type. */
  name: string;
  produceFile(context: TaskContext): Promise<ProducedFile>;
}

export type JobDestination =
  { kind: 'directory'; directory: OutputDirectory } | { kind: 'share' };

export interface OutputResult {
  id: string;
  name: string;
  status: 'saved' | 'failed' | 'cancelled';
  error: string | null;
  inputFailures: InputFailure[];
  warnings: string[];
}

export interface JobResult {
  state: 'done' | 'partial' | 'cancelled';
  destination: JobDestination;
  outputs: OutputResult[];
}
