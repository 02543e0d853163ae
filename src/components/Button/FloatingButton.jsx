import {createStyleHook, spacing} from '../../theme';
import {Icon} from '../Icon/Icon';
import {SpringTouchable} from '../Touchable/SpringTouchable';

const SIZE = 56;

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_INSET = SIZE + 2 * spacing.lg;

export function FloatingButton({label, onPress}) {
  const styles = useStyles();
  return (
    <SpringTouchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}>
      <Icon name="plus" size={28} color="onPrimary" />
    </SpringTouchable>
  );
}

const useStyles = createStyleHook(colors => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    backgroundColor: colors.primary,
    boxShadow: colors.floatingShadow,
  },
}));
