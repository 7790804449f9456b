export { TaskProvider } from './components/TaskProvider';
export { useTaskRunner } from './hooks/useTaskRunner';
export type * from './types';
