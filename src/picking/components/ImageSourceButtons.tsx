import { Button } from '@/components';

import type { ImageOrigin } from '../types';

interface Props {
  /** True when picking is the screen's main action. */
  isPrimary?: boolean;
  onPick(origin: ImageOrigin): void;
}

export function ImageSourceButtons({ isPrimary, onPick }: Props) {
  return (
    <>
      <Button
        label="Choose photos"
        variant={isPrimary ? 'primary' : 'secondary'}
        onPress={() => onPick('gallery')}
      />
      <Button
        label="Browse files"
        variant="secondary"
        onPress={() => onPick('files')}
      />
    </>
  );
}
