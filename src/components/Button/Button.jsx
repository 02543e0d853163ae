import {ActivityIndicator, StyleSheet} from 'react-native';
import {radius, sizes, spacing, useColors} from '../../theme';
import {AppText} from '../AppText/AppText';
import {Icon} from '../Icon/Icon';
import {SpringTouchable} from '../Touchable/SpringTouchable';
import {usePendingPress} from './usePendingPress';

function getVariantColors(colors, variant) {
  return {
    primary: {backgroundColor: colors.primary, color: 'onPrimary'},
    secondary: {backgroundColor: colors.tints.info, color: 'info'},
    neutral: {backgroundColor: colors.field, color: 'text'},
    danger: {backgroundColor: colors.tints.danger, color: 'danger'},
    plain: {backgroundColor: colors.transparent, color: 'info'},
  }[variant];
}

/** Shows a spinner while `isLoading` or while the promise of `onPress` is pending. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  fills,
  isLoading,
  isDisabled,
  accessibilityLabel = label,
  onPress,
}) {
  const colors = useColors();
  const {isPending, handlePress} = usePendingPress(onPress);
  const {backgroundColor, color} = getVariantColors(colors, variant);
  const isBusy = Boolean(isLoading || isPending);
  return (
    <SpringTouchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        {backgroundColor},
        isCompact && styles.compact,
        fills && styles.fill,
        isDisabled && styles.disabled,
      ]}>
      {isBusy && (
        <ActivityIndicator aria-hidden size="small" color={colors[color]} />
      )}
      {!isBusy && icon && (
        <Icon name={icon} size={isCompact ? 18 : 20} color={color} />
      )}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'button'}
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </SpringTouchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  compact: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.md},
  fill: {flexGrow: 1, flexShrink: 1},
  disabled: {opacity: 0.45},
  label: {flexShrink: 1},
});
