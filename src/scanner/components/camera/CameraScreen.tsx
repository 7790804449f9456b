import {
  ScreenLayout,
  ScrollContent,
  TextButton,
  useBackPress,
} from '@/components';
import { formatCount } from '@/lib/format';
import { ImageSourceButtons, RejectionNotice } from '@/picking';

import { CameraPanel } from './CameraPanel';
import { useScanDraft } from '../../hooks/scanContexts';
import { usePageAdder } from '../../hooks/usePageAdder';

interface Props {
  /** The camera runs only while its screen is in front. */
  isFocused: boolean;
  replacedPageId?: string;
  onBack(): void;
  onCrop(pageId: string): void;
  onFinish(): void;
}

export function CameraScreen({
  isFocused,
  replacedPageId,
  onBack,
  onCrop,
  onFinish,
}: Props) {
  const { pages } = useScanDraft();
  const { rejections, capturePage, importPages } = usePageAdder(
    replacedPageId,
    (pageIds) => (pageIds.length === 1 ? onCrop(pageIds[0]) : onFinish()),
  );
  const leaveCamera = replacedPageId ? () => onCrop(replacedPageId) : onBack;
  useBackPress(leaveCamera, replacedPageId !== undefined);
  return (
    <ScreenLayout
      title="Scanner"
      subtitle={
        replacedPageId
          ? 'Retake the page'
          : `${formatCount(pages.length, 'page')} so far`
      }
      onBack={leaveCamera}
      headerActions={
        pages.length > 0 && <TextButton label="Finish" onPress={onFinish} />
      }
      footer={<ImageSourceButtons onPick={importPages} />}
    >
      <ScrollContent>
        <RejectionNotice rejections={rejections} />
        {isFocused && (
          <CameraPanel pageCount={pages.length} onCapture={capturePage} />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
