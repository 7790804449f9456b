import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

export function Card({ children }: PropsWithChildren) {
  return (
    <View className="gap-3 rounded-md border border-line bg-card p-3">
      {children}
    </View>
  );
}
