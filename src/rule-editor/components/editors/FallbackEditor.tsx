import { TextField } from '@/components';

interface Props<Block> {
  block: Block;
  onChange(block: Block): void;
}

export function FallbackEditor<Block extends { value: string }>({
  block,
  onChange,
}: Props<Block>) {
  return (
    <TextField
      label="Fallback text"
      hint="Used when a photo does not have this value"
      value={block.value}
      onChangeText={(value) => onChange({ ...block, value })}
    />
  );
}
