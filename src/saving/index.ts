export { DestinationSheet } from './components/DestinationSheet';
export { DirectoryCard } from './components/DirectoryCard';
export { FileNameField } from './components/FileNameField';
export { InterruptedWriteNotice } from './components/InterruptedWriteNotice';
export { ResultScreen } from './components/ResultScreen';
export { useJobRunner, type JobPlan } from './hooks/useJobRunner';
export {
  useOutputDirectory,
  type OutputDirectoryState,
} from './hooks/useOutputDirectory';
export { useListingRefresh } from './hooks/useListingRefresh';
export { useSaveActions } from './hooks/useSaveActions';
export type * from './types';
