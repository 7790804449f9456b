import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

export function ScrollContent({ children }: PropsWithChildren) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerClassName="grow"
    >
      <View className="grow gap-4 p-4">{children}</View>
    </ScrollView>
  );
}
