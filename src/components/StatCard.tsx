import { View } from 'react-native';

import type { Tone } from '@/design-system';
import { formatInteger } from '@/lib/format';

import { AppText } from './AppText';

interface Props {
  label: string;
  count: number;
  tone?: Tone;
}

/** Two fit side by side in a wrapping row. */
export function StatCard({ label, count, tone }: Props) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${formatInteger(count)}`}
      className="w-[45%] grow items-center rounded-md border border-line bg-card p-3"
    >
      <AppText variant="hero" tone={tone}>
        {formatInteger(count)}
      </AppText>
      <AppText variant="small" tone="soft" className="text-center">
        {label}
      </AppText>
    </View>
  );
}
