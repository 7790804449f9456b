export { useClearHistory } from './hooks/useClearHistory';
export { useHistory } from './hooks/useHistory';
export { useRecordJob } from './hooks/useRecordJob';
export * from './types';
