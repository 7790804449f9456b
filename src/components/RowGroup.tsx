import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

/** A card whose rows are divided by hairlines. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <View className="gap-[1px] overflow-hidden rounded-md border border-line bg-line">
      {Children.map(children, (row) =>
        row ? <View className="bg-card">{row}</View> : null,
      )}
    </View>
  );
}
