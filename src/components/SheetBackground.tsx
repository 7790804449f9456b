import { View } from 'react-native';

export function SheetBackground() {
  return (
    <View className="absolute inset-0 items-center rounded-t-lg bg-card pt-2">
      <View className="h-1 w-10 rounded-full bg-line-strong" />
    </View>
  );
}
