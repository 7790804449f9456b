import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MIN_TARGET_SIZE } from '@/design-system';
import type { Point, Quad, Size } from '@/imaging';
import { playDragFeedback } from '@/lib/haptics';

import { moveCorner } from '../../domain/cropGeometry';

const CORNER_LABELS = ['Top left', 'Top right', 'Bottom right', 'Bottom left'];
const STEP_FRACTION = 0.02;
const STEP_ACTIONS = [
  { name: 'moveLeft', label: 'Move left' },
  { name: 'moveRight', label: 'Move right' },
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];
const STEP_DIRECTIONS: Record<string, Point> = {
  moveLeft: [-1, 0],
  moveRight: [1, 0],
  moveUp: [0, -1],
  moveDown: [0, 1],
};
const HANDLE_STYLE = {
  position: 'absolute',
  left: -MIN_TARGET_SIZE / 2,
  top: -MIN_TARGET_SIZE / 2,
} as const;

interface Props {
  corners: SharedValue<Quad>;
  /** The index of the corner being dragged, or null. */
  activeIndex: SharedValue<number | null>;
  index: number;
  frame: Size;
  onCommit(corners: Quad): void;
}

export function CornerHandle({
  corners,
  activeIndex,
  index,
  frame: { width, height },
  onCommit,
}: Props) {
  const dragOrigin = useSharedValue<Point>([0, 0]);
  const panGesture = Gesture.Pan()
    .minDistance(0)
    .onBegin(() => {
      dragOrigin.set(corners.get()[index]);
      activeIndex.set(index);
      scheduleOnRN(playDragFeedback);
    })
    .onUpdate(({ translationX, translationY }) => {
      const [x, y] = dragOrigin.get();
      corners.set(
        moveCorner(corners.get(), index, [
          x + translationX / width,
          y + translationY / height,
        ]),
      );
    })
    .onFinalize(() => {
      activeIndex.set(null);
      scheduleOnRN(onCommit, corners.get());
    });

  const positionStyle = useAnimatedStyle(() => {
    const [x, y] = corners.get()[index];
    return {
      transform: [{ translateX: x * width }, { translateY: y * height }],
    };
  });

  function stepCorner([directionX, directionY]: Point) {
    const [x, y] = corners.get()[index];
    onCommit(
      moveCorner(corners.get(), index, [
        x + directionX * STEP_FRACTION,
        y + directionY * STEP_FRACTION,
      ]),
    );
  }

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View style={[HANDLE_STYLE, positionStyle]}>
        <View
          accessible
          role="button"
          aria-label={`${CORNER_LABELS[index]} corner`}
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            stepCorner(STEP_DIRECTIONS[nativeEvent.actionName])
          }
          className="h-11 w-11 items-center justify-center"
        >
          <View className="h-8 w-8 rounded-full border-2 border-accent-line bg-scrim" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}
