import { useMemo } from 'react';
import { View } from 'react-native';

import { Card, Section } from '@/components';
import { buildNames } from '@/naming/domain/buildNames';
import { markConflicts } from '@/naming/domain/markConflicts';
import type { NameSource, RenameBlock } from '@/naming/types';

import { NameWithIssues } from '../NameWithIssues';

const PREVIEW_COUNT = 3;

interface Props {
  blocks: RenameBlock[];
  sources: NameSource[];
}

export function LivePreview({ blocks, sources }: Props) {
  const items = useMemo(
    () =>
      markConflicts(buildNames(blocks, sources.slice(0, PREVIEW_COUNT)), null),
    [blocks, sources],
  );
  return (
    <Section title="Live preview">
      <Card>
        <View className="gap-1">
          {items.map((item) => (
            <NameWithIssues key={item.id} item={item} />
          ))}
        </View>
      </Card>
    </Section>
  );
}
