import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

export function ButtonRow({ children }: PropsWithChildren) {
  return <View className="w-full flex-row flex-wrap gap-2.5">{children}</View>;
}
