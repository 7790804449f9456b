export { useClearHistory } from './hooks/useClearHistory';
export { useHistory } from './hooks/useHistory';
export { useRecordJob } from './hooks/useRecordJob';
export type { JobHistory, NewJobHistory, ToolId } from './types';
