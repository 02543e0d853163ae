import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {
  createStyleHook,
  radius,
  sizes,
  spacing,
  typography,
  useColors,
} from '../../theme';
import {MAX_FONT_SCALE} from '../AppText/AppText';

/** The filled box of an input. `isHighlighted` marks a value that the app proposed. */
export function InputFrame({isFocused, isHighlighted, hasError, children}) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        isHighlighted && styles.highlighted,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}>
      {children}
    </View>
  );
}

export function Input({
  leading,
  trailing,
  isHighlighted,
  hasError,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <InputFrame
      isFocused={isFocused}
      isHighlighted={isHighlighted}
      hasError={hasError}>
      {leading}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </InputFrame>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderRadius: radius.control,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  highlighted: {
    borderColor: colors.primary,
    backgroundColor: colors.tints.info,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.danger},
  input: {
    // A lineHeight misaligns the text of a single-line input on iOS.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 92,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  trailing: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    marginRight: -10,
  },
}));
