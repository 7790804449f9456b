import { Children, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MIN_FIELD_WIDTH = 76;

/** Equal columns that wrap when the text size leaves too little room. */
export function FieldRow({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {Children.map(children, (field) =>
        field ? (
          <View className="grow" style={{ width: MIN_FIELD_WIDTH * fontScale }}>
            {field}
          </View>
        ) : null,
      )}
    </View>
  );
}
