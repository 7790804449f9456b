import { Card, ChipGroup, Footnote, Section } from '@/components';
import {
  DEFAULT_PAD_WIDTH_SETTING,
  DEFAULT_SEPARATOR_SETTING,
  PAD_WIDTH_RANGE,
  SEPARATOR_OPTIONS,
  useNamingDefaults,
  useSaveSetting,
} from '@/preferences';

const PAD_WIDTH_OPTIONS = Array.from(
  { length: PAD_WIDTH_RANGE.max },
  (_, index) => ({
    value: index + 1,
    label: String(index + 1),
  }),
);

export function NamingDefaultsSection() {
  const { separator, padWidth } = useNamingDefaults();
  const saveSeparator = useSaveSetting(DEFAULT_SEPARATOR_SETTING);
  const savePadWidth = useSaveSetting(DEFAULT_PAD_WIDTH_SETTING);
  return (
    <Section title="New rules">
      <Card>
        <ChipGroup
          label="Default separator"
          options={SEPARATOR_OPTIONS}
          value={separator}
          onChange={saveSeparator}
        />
        <ChipGroup
          label="Default pad width"
          options={PAD_WIDTH_OPTIONS}
          value={padWidth}
          onChange={savePadWidth}
        />
      </Card>
      <Footnote>{`A new rule starts as Image${separator}${'1'.padStart(padWidth, '0')}.jpg`}</Footnote>
    </Section>
  );
}
