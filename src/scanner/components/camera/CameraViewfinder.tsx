import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { AppText, FittedFrame, IconButton } from '@/components';

import { GUIDE_INSET } from '../../domain/cropGeometry';

// The sensor's shape. iOS crops a capture to the shape of its preview.
const PORTRAIT_PROPORTIONS = { width: 3, height: 4 };
const LANDSCAPE_PROPORTIONS = { width: 4, height: 3 };

interface Props {
  pageCount: number;
  onCapture(camera: CameraView): void;
  onError(message: string): void;
}

export function CameraViewfinder({ pageCount, onCapture, onError }: Props) {
  const windowSize = useWindowDimensions();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <View className="min-h-80 flex-1 overflow-hidden rounded-lg bg-viewport">
      <FittedFrame
        proportions={
          windowSize.width > windowSize.height
            ? LANDSCAPE_PROPORTIONS
            : PORTRAIT_PROPORTIONS
        }
      >
        {({ width, height }) => (
          <>
            <CameraView
              ref={cameraRef}
              facing="back"
              ratio="4:3"
              enableTorch={isTorchOn}
              onCameraReady={() => setIsReady(true)}
              onMountError={({ message }) => onError(message)}
              style={{ width, height }}
            />
            <View
              className="absolute inset-0 rounded-sm border-2 border-accent-line"
              style={{
                marginHorizontal: width * GUIDE_INSET,
                marginVertical: height * GUIDE_INSET,
              }}
            />
          </>
        )}
      </FittedFrame>
      <View className="flex-row items-center justify-around py-3">
        <IconButton
          icon={isTorchOn ? 'flash' : 'flash-off-outline'}
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          tone="inverse"
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
        <Pressable
          role="button"
          aria-label="Capture"
          disabled={!isReady}
          onPress={() => cameraRef.current && onCapture(cameraRef.current)}
          className="rounded-full border-2 border-accent-line p-1 active:opacity-60"
        >
          <View className="h-14 w-14 rounded-full bg-card" />
        </Pressable>
        <View
          aria-hidden
          className="min-h-11 min-w-11 items-center justify-center rounded-sm border border-line-strong px-1"
        >
          <AppText variant="action" tone="inverse">
            {pageCount}
          </AppText>
        </View>
      </View>
    </View>
  );
}
