import {ActivityIndicator, StyleSheet} from 'react-native';
import {radius, sizes, useColors} from '../../theme';
import {Icon} from '../Icon/Icon';
import {Touchable} from '../Touchable/Touchable';
import {usePendingPress} from './usePendingPress';

export function IconButton({
  icon,
  label,
  color = 'text',
  size = 24,
  hasSurface,
  isDisabled,
  onPress,
}) {
  const colors = useColors();
  const {isPending, handlePress} = usePendingPress(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled || isPending}
      onPress={handlePress}
      style={[
        styles.button,
        hasSurface && {backgroundColor: colors.surface},
        isDisabled && styles.disabled,
      ]}>
      {isPending ? (
        <ActivityIndicator aria-hidden size="small" color={colors[color]} />
      ) : (
        <Icon name={icon} size={size} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  disabled: {opacity: 0.35},
});
