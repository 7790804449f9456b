import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

export function ChipRow({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}
