import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../theme';
import {AppText} from '../AppText/AppText';
import {Touchable} from '../Touchable/Touchable';
import {usePendingPress} from './usePendingPress';

/** Takes the height of its text in the layout; its touch target extends beyond it. */
export function TextLink({
  label,
  color = 'info',
  isUnderlined,
  accessibilityLabel = label,
  onPress,
}) {
  const {handlePress} = usePendingPress(onPress);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={handlePress}
      style={styles.link}>
      <AppText
        variant="label"
        color={color}
        style={isUnderlined && styles.underline}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  underline: {textDecorationLine: 'underline'},
});
