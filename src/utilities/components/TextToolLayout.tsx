import { useRef, type ReactNode } from 'react';

import { Button, ScreenLayout, ScrollContent, useCopyText } from '@/components';
import { useRecordJob } from '@/history';

import type { UtilityId } from '../types';
import { UTILITIES } from '../utilityCatalog';

interface Props {
  utilityId: UtilityId;
  /** What Copy puts on the clipboard. Empty disables the button. */
  output: string;
  onBack(): void;
  children: ReactNode;
}

export function TextToolLayout({ utilityId, output, onBack, children }: Props) {
  const { title, description } = UTILITIES[utilityId];
  const copyText = useCopyText();
  const recordJob = useRecordJob();
  const isRecordedRef = useRef(false);

  async function copyOutput() {
    if (!(await copyText(output)) || isRecordedRef.current) return;
    isRecordedRef.current = true;
    recordJob({ tool: 'utilities', summary: `Used ${title}`, fileCount: 0 });
  }

  return (
    <ScreenLayout
      title={title}
      subtitle={description}
      onBack={onBack}
      footer={
        <Button label="Copy" disabled={output === ''} onPress={copyOutput} />
      }
    >
      <ScrollContent>{children}</ScrollContent>
    </ScreenLayout>
  );
}
