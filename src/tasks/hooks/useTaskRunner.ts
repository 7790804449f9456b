import { createContext, useContext } from 'react';

import type { RunTask } from '../types';

export const TaskRunnerContext = createContext<RunTask | null>(null);

export function useTaskRunner(): RunTask {
  const runTask = useContext(TaskRunnerContext);
  if (!runTask) throw new Error('useTaskRunner requires a TaskProvider');
  return runTask;
}
