import {useState} from 'react';
import {TextInput, useWindowDimensions, View} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import {createStyleHook, radius, sizes, typography} from '../../theme';
import {MAX_QTY, parseWholeNumber} from '../../utils/numbers';
import {IconButton} from '../Button/IconButton';

const DIGIT_WIDTH = 10.5;
const MAX_FONT_SCALE = 1.3;
const MIN_DIGIT_COUNT = 3;

/**
 * A whole number that is typed or stepped. The buttons stop at 0 and `max`;
 * a typed value is passed on as it is, for the caller to validate.
 */
export function Stepper({label, value, max = MAX_QTY, onChange}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isCleared, setIsCleared] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const text = isCleared && value === 0 ? '' : String(value);
  const {fontScale} = useWindowDimensions();
  const width =
    Math.max(text.length, MIN_DIGIT_COUNT) *
    DIGIT_WIDTH *
    Math.min(fontScale, MAX_FONT_SCALE);

  function handleChangeText(newText) {
    const result = parseWholeNumber(newText || '0');
    if (!result.errorCode) {
      setIsCleared(newText === '');
      onChange(result.value);
    }
  }

  function handleBlur() {
    setIsFocused(false);
    setIsCleared(false);
  }

  return (
    <View
      style={[
        styles.stepper,
        isFocused && styles.focused,
        value > max && styles.invalid,
      ]}>
      <IconButton
        icon="minus"
        size={18}
        label={t('common.decrease', {label})}
        isDisabled={value <= 0}
        onPress={() => onChange(value - 1)}
      />
      <TextInput
        aria-label={label}
        value={text}
        inputMode="numeric"
        maxLength={String(MAX_QTY).length}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        selectTextOnFocus
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, {width}]}
      />
      <IconButton
        icon="plus"
        size={18}
        label={t('common.increase', {label})}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderRadius: radius.control,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.danger},
  input: {
    ...typography.bodyStrong,
    lineHeight: undefined,
    height: sizes.touchTarget,
    padding: 0,
    textAlign: 'center',
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
