import { useState } from 'react';

import {
  Icon,
  RowContent,
  RowGroup,
  Section,
  TextButton,
  type IconName,
} from '@/components';
import type { Tone } from '@/design-system';

// An export can have thousands of files, which are revealed a page at a time.
const PAGE_SIZE = 25;

interface Props {
  title: string;
  icon: IconName;
  tone: Tone;
  entries: { name: string; error: string | null }[];
}

export function ResultList({ title, icon, tone, entries }: Props) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (entries.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {entries.slice(0, visibleCount).map((entry, index) => (
          <RowContent
            key={index}
            leading={<Icon name={icon} tone={tone} />}
            title={entry.name}
            description={entry.error ?? undefined}
            descriptionTone={tone}
          />
        ))}
      </RowGroup>
      {entries.length > visibleCount && (
        <TextButton
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
