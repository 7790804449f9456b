import { useMemo } from 'react';
import { View } from 'react-native';

import { Card, Section } from '@/components';
import { markConflicts } from '@/naming/domain/markConflicts';
import type { RenameBlock } from '@/naming/types';

import { buildUnsavedNames } from '../../domain/buildUnsavedNames';
import type { PreviewSource } from '../../types';
import { NameWithIssues } from '../NameWithIssues';

const PREVIEW_COUNT = 3;

interface Props {
  blocks: RenameBlock[];
  sources: PreviewSource[];
}

export function LivePreview({ blocks, sources }: Props) {
  const items = useMemo(
    () =>
      markConflicts(buildUnsavedNames(blocks, sources, PREVIEW_COUNT), null),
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
