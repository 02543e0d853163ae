import {useState} from 'react';
import {Pressable} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {PRESSED_SCALE, touchableStyles} from './Touchable';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = {damping: 18, stiffness: 380, mass: 0.6};

/** A Touchable that springs when pressed. It is slower to mount, so only main actions use it. */
export function SpringTouchable({style, ...pressableProps}) {
  const [isHovered, setIsHovered] = useState(false);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));
  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={[isHovered && touchableStyles.hovered, style, scaleStyle]}
      {...pressableProps}
    />
  );
}
