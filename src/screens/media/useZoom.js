import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Keeps the scaled content over the whole frame. */
function clampOffset({x, y}, {width, height}, scale) {
  'worklet';
  const maxX = (width * (scale - 1)) / 2;
  const maxY = (height * (scale - 1)) / 2;
  return {x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY)};
}

/** Pinch, drag and double tap. The frame takes `gesture` and `handleLayout`, its content `style`. */
export function useZoom() {
  const frame = useSharedValue({width: 0, height: 0});
  const scale = useSharedValue(1);
  const offset = useSharedValue({x: 0, y: 0});

  const pinchGesture = usePinchGesture({
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      const newScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const ratio = newScale / scale.get();
      // The point between the fingers stays under them.
      const x = focalX - frame.get().width / 2;
      const y = focalY - frame.get().height / 2;
      offset.set({
        x: x + (offset.get().x - x) * ratio,
        y: y + (offset.get().y - y) * ratio,
      });
      scale.set(newScale);
    },
  });
  const panGesture = usePanGesture({
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      const {x, y} = clampOffset(offset.get(), frame.get(), scale.get());
      offset.set({x: x + changeX, y: y + changeY});
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: () => {
      'worklet';
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    },
  });
  const style = useAnimatedStyle(() => {
    const {x, y} = clampOffset(offset.get(), frame.get(), scale.get());
    return {
      transform: [{translateX: x}, {translateY: y}, {scale: scale.get()}],
    };
  });

  return {
    style,
    gesture: useSimultaneousGestures(
      pinchGesture,
      panGesture,
      doubleTapGesture,
    ),
    handleLayout: ({nativeEvent: {layout}}) =>
      frame.set({width: layout.width, height: layout.height}),
    multiplyScale: factor =>
      scale.set(withTiming(clamp(scale.get() * factor, 1, MAX_SCALE))),
  };
}
