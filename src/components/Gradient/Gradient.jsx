import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useColors} from '../../theme';

/** A view whose background is the gradient token `name`. */
export function Gradient({name = 'blue', style, children}) {
  const id = useId();
  const [startColor, endColor] = useColors().gradients[name];
  return (
    <View style={[styles.container, {backgroundColor: endColor}, style]}>
      <View style={styles.background}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={startColor} />
              <Stop offset="1" stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${id})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {overflow: 'hidden'},
  background: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0},
});
