import {StyleSheet, Text} from 'react-native';
import {getStyle, typography, useColors} from '../../theme';

export const MAX_FONT_SCALE = 1.6;

/** `variant` names a typography token and `color` a colour token. */
export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isNumeric,
  style,
  ...textProps
}) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        getStyle('color', colors[color]),
        getStyle('textAlign', align),
        isNumeric && styles.numeric,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  numeric: {fontVariant: ['tabular-nums']},
});
