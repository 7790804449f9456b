import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { colorTokens } from '@/design-system';
import type { Quad, Size } from '@/imaging';

const BASE_LENGTH = 100;
const THICKNESS = 2;

// Centered on the origin, so that a transform alone positions it without layout.
const EDGE_STYLE = {
  position: 'absolute',
  pointerEvents: 'none',
  left: -BASE_LENGTH / 2,
  top: -THICKNESS / 2,
  width: BASE_LENGTH,
  height: THICKNESS,
  backgroundColor: colorTokens.accent.line,
} as const;

interface Props {
  corners: SharedValue<Quad>;
  startIndex: number;
  frame: Size;
}

export function CropEdge({
  corners,
  startIndex,
  frame: { width, height },
}: Props) {
  const transformStyle = useAnimatedStyle(() => {
    const [startX, startY] = corners.get()[startIndex];
    const [endX, endY] = corners.get()[(startIndex + 1) % 4];
    const deltaX = (endX - startX) * width;
    const deltaY = (endY - startY) * height;
    return {
      transform: [
        { translateX: startX * width + deltaX / 2 },
        { translateY: startY * height + deltaY / 2 },
        { rotate: `${Math.atan2(deltaY, deltaX).toFixed(5)}rad` },
        { scaleX: Math.hypot(deltaX, deltaY) / BASE_LENGTH },
      ],
    };
  });
  return <Animated.View style={[EDGE_STYLE, transformStyle]} />;
}
