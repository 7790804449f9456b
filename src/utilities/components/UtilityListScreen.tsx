import {
  Icon,
  IconTile,
  PressableRow,
  RowGroup,
  ScreenLayout,
  ScrollContent,
  Section,
} from '@/components';

import type { UtilityId } from '../types';
import { UTILITIES } from '../utilityCatalog';

const GROUPS: { title: string; utilityIds: UtilityId[] }[] = [
  { title: 'Text', utilityIds: ['counter', 'case', 'url', 'base64'] },
  { title: 'Web', utilityIds: ['browser'] },
];

interface Props {
  onBack(): void;
  onOpen(utilityId: UtilityId): void;
}

export function UtilityListScreen({ onBack, onOpen }: Props) {
  function renderRow(utilityId: UtilityId) {
    const { icon, tone, ...text } = UTILITIES[utilityId];
    return (
      <PressableRow
        key={utilityId}
        {...text}
        leading={<IconTile icon={icon} tone={tone} />}
        trailing={<Icon name="chevron-forward" size={16} tone="faint" />}
        onPress={() => onOpen(utilityId)}
      />
    );
  }

  return (
    <ScreenLayout
      title="Utilities"
      subtitle="Small tools for one-off jobs"
      onBack={onBack}
    >
      <ScrollContent>
        {GROUPS.map(({ title, utilityIds }) => (
          <Section key={title} title={title}>
            <RowGroup>{utilityIds.map(renderRow)}</RowGroup>
          </Section>
        ))}
      </ScrollContent>
    </ScreenLayout>
  );
}
