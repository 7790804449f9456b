import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { colorTokens } from '@/design-system';
import type { Quad, Size } from '@/imaging';

const ZOOM = 2.5;
const RADIUS = 48;
const FINGER_CLEARANCE = 88;

const MAGNIFIER_STYLE = {
  position: 'absolute',
  pointerEvents: 'none',
  overflow: 'hidden',
  left: -RADIUS,
  top: -RADIUS,
  width: 2 * RADIUS,
  height: 2 * RADIUS,
  borderRadius: RADIUS,
  backgroundColor: colorTokens.viewport,
} as const;
const IMAGE_STYLE = {
  position: 'absolute',
  left: RADIUS,
  top: RADIUS,
} as const;

interface Props {
  corners: SharedValue<Quad>;
  activeIndex: SharedValue<number | null>;
  frame: Size;
  renderImage(frame: Size): ReactNode;
}

/** Shows the area that the dragging finger covers. */
export function Magnifier({
  corners,
  activeIndex,
  frame: { width, height },
  renderImage,
}: Props) {
  const magnifierStyle = useAnimatedStyle(() => {
    const [x, y] = corners.get()[activeIndex.get() ?? 0];
    const hasRoomAbove = y * height >= FINGER_CLEARANCE + RADIUS;
    const sideOffset = x < 0.5 ? FINGER_CLEARANCE : -FINGER_CLEARANCE;
    const centerX = x * width + (hasRoomAbove ? 0 : sideOffset);
    return {
      opacity: activeIndex.get() === null ? 0 : 1,
      transform: [
        {
          translateX: Math.min(
            width - RADIUS / 2,
            Math.max(RADIUS / 2, centerX),
          ),
        },
        { translateY: Math.max(RADIUS / 2, y * height - FINGER_CLEARANCE) },
      ],
    };
  });
  const imageStyle = useAnimatedStyle(() => {
    const [x, y] = corners.get()[activeIndex.get() ?? 0];
    return {
      transform: [
        { translateX: -x * width * ZOOM },
        { translateY: -y * height * ZOOM },
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden
      testID="magnifier"
      style={[MAGNIFIER_STYLE, magnifierStyle]}
    >
      <Animated.View style={[IMAGE_STYLE, imageStyle]}>
        {renderImage({ width: width * ZOOM, height: height * ZOOM })}
      </Animated.View>
      <View className="absolute inset-0 items-center justify-center rounded-full border-2 border-accent-line">
        <View className="h-2 w-2 rounded-full border border-card bg-danger" />
      </View>
    </Animated.View>
  );
}
