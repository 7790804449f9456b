import {
  Footnote,
  IconTile,
  PressableRow,
  RowGroup,
  Section,
  Sheet,
} from '@/components';
import type { RenameRule } from '@/naming/types';
import { useNamingDefaults } from '@/preferences';

import { PresetRow } from './PresetRow';
import { createStarterRules } from '../../domain/starterRules';
import { usePresets } from '../../hooks/usePresets';

interface Props {
  onLoad(rule: RenameRule): void;
  onClose(): void;
}

export function LoadPresetSheet({ onLoad, onClose }: Props) {
  const presets = usePresets() ?? [];
  const starters = createStarterRules(useNamingDefaults());

  function loadRule(rule: RenameRule) {
    onLoad(rule);
    onClose();
  }

  return (
    <Sheet title="Load preset" onClose={onClose}>
      <Section title="Your presets">
        {presets.length === 0 ? (
          <Footnote>
            None yet. Build a rule, then tap “Save as preset”.
          </Footnote>
        ) : (
          <RowGroup>
            {presets.map((preset) => (
              <PresetRow
                key={preset.id}
                preset={preset}
                onLoad={() => loadRule(preset)}
              />
            ))}
          </RowGroup>
        )}
      </Section>
      <Section title="Starter rules">
        <RowGroup>
          {starters.map(({ name, example, rule }) => (
            <PressableRow
              key={name}
              leading={<IconTile icon="leaf-outline" />}
              title={name}
              description={example}
              onPress={() => loadRule(rule)}
            />
          ))}
        </RowGroup>
      </Section>
    </Sheet>
  );
}
