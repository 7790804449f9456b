import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ChipRow } from './ChipRow';
import { MoveChips } from './MoveChips';
import { Sheet } from './Sheet';

interface Props extends ComponentProps<typeof MoveChips> {
  preview: ReactNode;
  /** More chips. */
  children?: ReactNode;
  onClose(): void;
}

export const MOVE_SHEET_PREVIEW_SIZE = 264;

/** Shows one page of a list larger, with buttons that reorder it. */
export function MoveSheet({ preview, children, onClose, ...moveProps }: Props) {
  return (
    <Sheet
      title={`Page ${moveProps.index + 1} of ${moveProps.itemCount}`}
      onClose={onClose}
    >
      <View className="items-center rounded-md bg-viewport p-3">
        <View
          style={{
            width: MOVE_SHEET_PREVIEW_SIZE,
            height: MOVE_SHEET_PREVIEW_SIZE,
          }}
        >
          {preview}
        </View>
      </View>
      <ChipRow>
        <MoveChips {...moveProps} />
        {children}
      </ChipRow>
      <ButtonRow>
        <Button label="Done" onPress={onClose} />
      </ButtonRow>
    </Sheet>
  );
}
