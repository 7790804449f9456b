import { Chip } from './Chip';

interface Props {
  index: number;
  itemCount: number;
  onMove(fromIndex: number, toIndex: number): void;
}

/** The alternative to dragging a row. */
export function MoveChips({ index, itemCount, onMove }: Props) {
  return (
    <>
      <Chip
        label="Move up"
        icon="arrow-up"
        disabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <Chip
        label="Move down"
        icon="arrow-down"
        disabled={index === itemCount - 1}
        onPress={() => onMove(index, index + 1)}
      />
    </>
  );
}
