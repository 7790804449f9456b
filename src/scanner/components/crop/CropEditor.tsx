import { useEffect } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { FittedFrame } from '@/components';
import {
  createPhotoRequest,
  RotatedThumbnail,
  type Quad,
  type Size,
} from '@/imaging';
import { getRotatedSize } from '@/imaging/domain/rotation';

import { CornerHandle } from './CornerHandle';
import { CropEdge } from './CropEdge';
import { Magnifier } from './Magnifier';
import { invertRotation, rotateCorners } from '../../domain/cropGeometry';
import type { DraftPage } from '../../types';

const CORNER_INDEXES = [0, 1, 2, 3];

interface Props {
  page: DraftPage;
  onChangeCorners(corners: Quad): void;
}

export function CropEditor({ page, onChangeCorners }: Props) {
  const { corners: storedCorners, rotation } = page;
  // In the rotated picture. A drag updates them on the UI thread only.
  const corners = useSharedValue(rotateCorners(storedCorners, rotation));
  const activeIndex = useSharedValue<number | null>(null);
  useEffect(
    () => corners.set(rotateCorners(storedCorners, rotation)),
    [corners, storedCorners, rotation],
  );

  const commitCorners = (movedCorners: Quad) =>
    onChangeCorners(rotateCorners(movedCorners, invertRotation(rotation)));
  const renderImage = (frame: Size) => (
    <RotatedThumbnail
      request={createPhotoRequest(page.imageUri, 'jpeg')}
      size="large"
      fit="fill"
      frame={frame}
      rotation={rotation}
    />
  );

  return (
    <View className="flex-1 rounded-lg bg-viewport p-6">
      <FittedFrame proportions={getRotatedSize(page.imageSize, rotation)}>
        {(frame) => (
          <>
            <View testID="crop-picture">{renderImage(frame)}</View>
            {CORNER_INDEXES.map((index) => (
              <CropEdge
                key={index}
                corners={corners}
                startIndex={index}
                frame={frame}
              />
            ))}
            {CORNER_INDEXES.map((index) => (
              <CornerHandle
                key={index}
                corners={corners}
                activeIndex={activeIndex}
                index={index}
                frame={frame}
                onCommit={commitCorners}
              />
            ))}
            <Magnifier
              corners={corners}
              activeIndex={activeIndex}
              frame={frame}
              renderImage={renderImage}
            />
          </>
        )}
      </FittedFrame>
    </View>
  );
}
