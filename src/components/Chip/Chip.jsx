import {createContext, useContext, useRef} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {createStyleHook, radius, sizes, spacing} from '../../theme';
import {AppText} from '../AppText/AppText';
import {Icon} from '../Icon/Icon';
import {Touchable} from '../Touchable/Touchable';

const RevealChipContext = createContext(null);

/** A toggle when `isSelected` is defined, otherwise a small button. */
export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  isHighlighted = isSelected,
  onPress,
}) {
  const styles = useStyles();
  const revealChip = useContext(RevealChipContext);
  const color = isHighlighted ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      onLayout={event =>
        isHighlighted && revealChip?.(event.nativeEvent.layout)
      }
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.chip, isHighlighted && styles.highlighted]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/**
 * Scrolls sideways, to the edges of a screen with the standard padding. A list
 * that opens with a filter shows that filter's chip.
 */
export function ChipRow({children}) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const {width: windowWidth} = useWindowDimensions();

  function revealChip({x, width}) {
    if (x + width > windowWidth) {
      scrollRef.current?.scrollTo({
        x: x + (width - windowWidth) / 2,
        animated: false,
      });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}>
      <RevealChipContext value={revealChip}>{children}</RevealChipContext>
    </ScrollView>
  );
}

const useStyles = createStyleHook(colors => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: 280,
    justifyContent: 'center',
    borderRadius: radius.pill,
    outlineOffset: -2,
  },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlighted: {borderColor: colors.primary, backgroundColor: colors.primary},
  label: {flexShrink: 1},
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  rowContent: {gap: spacing.sm, paddingHorizontal: spacing.lg},
}));
