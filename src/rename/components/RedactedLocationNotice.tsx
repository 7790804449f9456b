import { Chip, Notice, useExclusiveAction, useToast } from '@/components';
import { formatCount } from '@/lib/format';
import { useServices } from '@/services';

import { useRenameState } from '../hooks/renameContexts';
import { useBatchPicker } from '../hooks/useBatchPicker';

export function RedactedLocationNotice() {
  const { filePicker } = useServices();
  const [{ images }] = useRenameState();
  const pickImages = useBatchPicker();
  const runExclusively = useExclusiveAction();
  const showToast = useToast();
  const redactedCount = images.filter(
    (image) => image.metadata.location === 'redacted',
  ).length;
  if (!filePicker.behavior.redactsLocation || redactedCount === 0) return null;

  async function rereadWithLocation() {
    if (await filePicker.requestMediaLocationPermission())
      await pickImages('files');
    else showToast('Without that permission, the copies have no location');
  }

  return (
    <Notice
      title={`Android removed the location from ${formatCount(redactedCount, 'photo')}`}
      message="Your originals still have it, but the copies will not. To keep it, allow access to photo locations and pick the same photos again in “Browse files”."
      actions={
        <Chip
          label="Keep location"
          icon="location-outline"
          onPress={() => runExclusively(rereadWithLocation)}
        />
      }
    />
  );
}
