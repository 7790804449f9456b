import { View } from 'react-native';

import type { ImageRequest } from '../types';
import { Thumbnail } from './Thumbnail';

interface Props {
  request: ImageRequest;
}

export function RowThumbnail({ request }: Props) {
  return (
    <View className="h-12 w-12 overflow-hidden rounded-sm bg-inset">
      <Thumbnail request={request} fit="cover" />
    </View>
  );
}
