import {Pressable, StyleSheet} from 'react-native';

export const PRESSED_SCALE = 0.96;

/** A button surface that shrinks and fades while it is pressed. */
export function Touchable({style, ...pressableProps}) {
  return (
    <Pressable
      role="button"
      style={({hovered, pressed}) => [
        hovered && touchableStyles.hovered,
        style,
        pressed && touchableStyles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

export const touchableStyles = StyleSheet.create({
  hovered: {filter: 'brightness(0.97)'},
  pressed: {opacity: 0.75, transform: [{scale: PRESSED_SCALE}]},
});
