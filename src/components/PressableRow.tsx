import { Pressable } from 'react-native';

import { RowContent, type RowContentProps } from './RowContent';

interface Props extends RowContentProps {
  onPress(): void;
}

export function PressableRow({ onPress, ...contentProps }: Props) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="shrink grow active:bg-inset"
    >
      <RowContent {...contentProps} />
    </Pressable>
  );
}
