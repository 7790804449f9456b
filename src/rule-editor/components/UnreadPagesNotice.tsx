import { Chip, Notice } from '@/components';
import { formatCount } from '@/lib/format';

interface Props {
  unreadCount: number;
  onRead(): void;
}

export function UnreadPagesNotice({ unreadCount, onRead }: Props) {
  return (
    <Notice
      tone="note"
      title="This rule uses the text on each page"
      message={`${formatCount(unreadCount, 'page is', 'pages are')} still to be read, on this device.`}
      actions={<Chip label="Read pages" icon="scan-outline" onPress={onRead} />}
    />
  );
}
