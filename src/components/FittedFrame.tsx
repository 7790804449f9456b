import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

interface FrameSize {
  width: number;
  height: number;
}

interface Props {
  proportions: FrameSize;
  children(frame: FrameSize): ReactNode;
}

/** The largest centered box with `proportions` that fits the available space. */
export function FittedFrame({ proportions, children }: Props) {
  const [available, setAvailable] = useState({ width: 0, height: 0 });
  const scale = Math.min(
    available.width / proportions.width,
    available.height / proportions.height,
  );
  const frame = {
    width: proportions.width * scale,
    height: proportions.height * scale,
  };
  return (
    <View
      className="flex-1 items-center justify-center"
      onLayout={({ nativeEvent }) => setAvailable(nativeEvent.layout)}
    >
      {scale > 0 && <View style={frame}>{children(frame)}</View>}
    </View>
  );
}
