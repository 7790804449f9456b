import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { getRotatedSize } from '../domain/rotation';
import type { Rotation, Size } from '../types';
import { Thumbnail } from './Thumbnail';

interface Props extends ComponentProps<typeof Thumbnail> {
  /** The size on screen, after `rotation`. */
  frame: Size;
  rotation: Rotation;
}

export function RotatedThumbnail({
  frame,
  rotation,
  ...thumbnailProps
}: Props) {
  const { width, height } = getRotatedSize(frame, rotation);
  return (
    <View style={{ width: frame.width, height: frame.height }}>
      <View
        className="absolute"
        style={{
          width,
          height,
          left: (frame.width - width) / 2,
          top: (frame.height - height) / 2,
          transform: [{ rotate: `${rotation}deg` }],
        }}
      >
        <Thumbnail {...thumbnailProps} />
      </View>
    </View>
  );
}
