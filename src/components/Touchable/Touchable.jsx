import {useState} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;
const SPRING = {damping: 18, stiffness: 380, mass: 0.6};

/** A button surface that springs when pressed. */
export function Touchable({style, ...pressableProps}) {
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
      style={[isHovered && styles.hovered, style, scaleStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  hovered: {filter: 'brightness(0.97)'},
});
