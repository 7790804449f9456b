import { createContext } from 'react';

import { useRequiredContext } from '@/lib/useRequiredContext';

import type { RunTask } from '../types';

export const TaskRunnerContext = createContext<RunTask | null>(null);

export function useTaskRunner(): RunTask {
  return useRequiredContext(TaskRunnerContext, 'TaskProvider');
}
