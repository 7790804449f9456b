import { useCallback, useRef, useState, type PropsWithChildren } from 'react';
import { Keyboard, View } from 'react-native';

import { useToast } from '@/components';
import { getErrorMessage } from '@/lib/errors';

import { TaskRunnerContext } from '../hooks/useTaskRunner';
import type { RunTask, TaskProgress } from '../types';
import { ProgressDialog } from './ProgressDialog';

export function TaskProvider({ children }: PropsWithChildren) {
  const showToast = useToast();
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  // A ref, so that the second tap of a double tap sees it before any render.
  const controllerRef = useRef<AbortController | null>(null);

  const updateProgress = useCallback((changes: Partial<TaskProgress>) => {
    setProgress((current) => current && { ...current, ...changes });
  }, []);

  const runTask = useCallback<RunTask>(
    async (title, work) => {
      if (controllerRef.current) return null;
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      Keyboard.dismiss();
      setProgress({ title, fraction: 0, isCancelling: false });
      try {
        return await work({
          signal,
          reportProgress: (fraction, detail) =>
            updateProgress({ fraction, detail }),
        });
      } catch (error) {
        if (!signal.aborted) showToast(getErrorMessage(error));
        return null;
      } finally {
        controllerRef.current = null;
        setProgress(null);
      }
    },
    [showToast, updateProgress],
  );

  function cancelTask() {
    controllerRef.current?.abort();
    updateProgress({ isCancelling: true });
  }

  return (
    <TaskRunnerContext value={runTask}>
      <View
        className="flex-1"
        aria-hidden={progress !== null}
        collapsable={false}
      >
        {children}
      </View>
      {progress && <ProgressDialog progress={progress} onCancel={cancelTask} />}
    </TaskRunnerContext>
  );
}
