import {
  IconTile,
  PressableRow,
  RowGroup,
  Section,
  SwitchRow,
} from '@/components';
import { useHistory } from '@/history';
import { formatCount } from '@/lib/format';
import {
  HISTORY_ENABLED_SETTING,
  useSaveSetting,
  useSetting,
} from '@/preferences';

interface Props {
  onClearHistory(): void;
}

export function HistorySection({ onClearHistory }: Props) {
  const isEnabled = useSetting(HISTORY_ENABLED_SETTING);
  const saveIsEnabled = useSaveSetting(HISTORY_ENABLED_SETTING);
  const jobCount = useHistory()?.length ?? 0;
  return (
    <Section title="History">
      <RowGroup>
        <SwitchRow
          leading={<IconTile icon="time-outline" tone="success" />}
          title="Keep history"
          description="List recent jobs on Home"
          value={isEnabled}
          onChange={saveIsEnabled}
        />
        <PressableRow
          leading={<IconTile icon="trash-outline" tone="danger" />}
          title="Clear history"
          description={formatCount(jobCount, 'job')}
          onPress={onClearHistory}
        />
      </RowGroup>
    </Section>
  );
}
