import type { OutputDirectory, Services } from '@/services/types';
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

export type SavingServices = Pick<
  Services,
  'sourceReader' | 'appFiles' | 'outputStorage' | 'shareSheet' | 'store'
>;

/** Writes the files of one job to one destination. */
export interface DestinationWriter {
  /** The names that were in the destination when it was opened. */
  existingNames: string[];
  /** Rejects unless a complete copy exists under exactly `name`. */
  writeFile(name: string, sourceUri: string): Promise<void>;
  /** Rejects when the written files did not reach the user. */
  finishJob?(signal: AbortSignal): Promise<void>;
}

export type RunState = 'draft' | 'running' | 'done' | 'failed';

/** The props of a tool that is one screen followed by the result screen. */
export interface ToolScreenProps {
  onBack(): void;
  onResult(result: JobResult): void;
}
