import { Image } from 'expo-image';
import { View } from 'react-native';

import { Icon } from '@/components';

import { useTemporaryImage } from '../hooks/useTemporaryImage';
import type { ImageRequest } from '../types';

const MAX_SIDES = { small: 192, medium: 360, large: 1200 };
const IMAGE_STYLE = { width: '100%', height: '100%' } as const;

interface Props {
  request: ImageRequest;
  size?: keyof typeof MAX_SIDES;
  fit?: 'contain' | 'cover' | 'fill';
}

/** Fills its parent. It is decorative, so the parent carries the label. */
export function Thumbnail({ request, size = 'small', fit = 'contain' }: Props) {
  const { data: file, isError } = useTemporaryImage(request, MAX_SIDES[size]);
  return (
    <View aria-hidden className="flex-1 items-center justify-center">
      {file && (
        <Image
          source={file.uri}
          contentFit={fit}
          cachePolicy="none"
          style={IMAGE_STYLE}
        />
      )}
      {isError && <Icon name="alert-circle-outline" tone="danger" />}
    </View>
  );
}
