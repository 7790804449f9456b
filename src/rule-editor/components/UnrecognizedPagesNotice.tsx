import { Chip, Notice } from '@/components';
import { formatCount } from '@/lib/format';

interface Props {
  unrecognizedCount: number;
  onRead(): void;
}

export function UnrecognizedPagesNotice({ unrecognizedCount, onRead }: Props) {
  return (
    <Notice
      tone="note"
      title="This rule uses the text on each page"
      message={`${formatCount(unrecognizedCount, 'page is', 'pages are')} still to be read, on this device.`}
      actions={<Chip label="Read pages" icon="scan-outline" onPress={onRead} />}
    />
  );
}
