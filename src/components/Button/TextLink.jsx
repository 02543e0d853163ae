import {StyleSheet} from 'react-native';
import {radius, sizes, spacing} from '../../theme';
import {AppText} from '../AppText/AppText';
import {Touchable} from '../Touchable/Touchable';
import {usePendingPress} from './usePendingPress';

/** Takes the height of its text in the layout; its touch target extends beyond it. */
export function TextLink({
  label,
  color = 'info',
  align = 'flex-end',
  isUnderlined,
  accessibilityLabel = label,
  onPress,
}) {
  const {handlePress} = usePendingPress(onPress);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={handlePress}
      style={[styles.link, {alignItems: align}]}>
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
    justifyContent: 'center',
    borderRadius: radius.badge,
  },
  underline: {textDecorationLine: 'underline'},
});
