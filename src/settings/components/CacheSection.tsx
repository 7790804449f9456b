import {
  AppText,
  IconTile,
  PressableRow,
  RowGroup,
  Section,
} from '@/components';
import { formatByteSize } from '@/lib/format';

import { useCacheSize } from '../hooks/useCacheSize';
import { useClearCache } from '../hooks/useClearCache';

export function CacheSection() {
  const { data: sizeBytes, isError } = useCacheSize();
  const clearCache = useClearCache();
  const placeholder = isError ? 'Unknown' : '…';
  return (
    <Section title="Storage">
      <RowGroup>
        <PressableRow
          leading={<IconTile icon="file-tray-outline" tone="accent" />}
          title="Clear cache"
          description="Shared copies and thumbnails"
          trailing={
            <AppText tone="soft">
              {sizeBytes === undefined
                ? placeholder
                : formatByteSize(sizeBytes)}
            </AppText>
          }
          onPress={clearCache}
        />
      </RowGroup>
    </Section>
  );
}
