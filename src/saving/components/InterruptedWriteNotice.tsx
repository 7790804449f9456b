import { Chip, Notice } from '@/components';

import { useInterruptedWrite } from '../hooks/useInterruptedWrite';

export function InterruptedWriteNotice() {
  const { entry, dismissEntry } = useInterruptedWrite();
  if (!entry) return null;
  return (
    <Notice
      title="The last save was interrupted"
      message={`Nameleaf was closed while saving to ${entry.directoryName}. “${entry.fileName}” may be incomplete, and later files were not saved. Your originals are unchanged.`}
      actions={<Chip label="Dismiss" onPress={dismissEntry} />}
    />
  );
}
