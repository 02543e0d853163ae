import {Pressable, View} from 'react-native';
import {useIsNarrowLayout} from '../../hooks/useLayout';
import {createStyleHook, sizes, spacing} from '../../theme';
import {AppText} from '../AppText/AppText';
import {Icon, IconTile} from '../Icon/Icon';
import {Column} from '../Layout/Layout';

/** The padding and press feedback of a row, for rows with their own content. */
export function RowContainer({
  onPress,
  isSelected,
  style,
  children,
  ...accessibilityProps
}) {
  const styles = useStyles();
  if (!onPress) {
    return <View style={[styles.row, style]}>{children}</View>;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({pressed, hovered}) => [
        styles.row,
        style,
        hovered && styles.hovered,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
      {...accessibilityProps}>
      {children}
    </Pressable>
  );
}

/**
 * `children` appear under the subtitle. A pressable row without `trailing`
 * shows a chevron; pass null to show nothing.
 */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  titleColor,
  subtitle,
  subtitleColor = 'secondary',
  trailing,
  children,
  style,
  ...containerProps
}) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  return (
    <RowContainer
      style={[isNarrow && styles.narrow, style]}
      {...containerProps}>
      {icon ? (
        <IconTile icon={icon} tone={tone} size={isNarrow ? 32 : undefined} />
      ) : (
        leading
      )}
      <Column fills>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={subtitleColor} numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </Column>
      {trailing === undefined && containerProps.onPress ? (
        <Icon name="chevron-right" />
      ) : (
        trailing
      )}
    </RowContainer>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    outlineOffset: -2,
  },
  narrow: {gap: spacing.sm},
  hovered: {backgroundColor: colors.highlight},
  selected: {backgroundColor: colors.tints.info},
  pressed: {backgroundColor: colors.field},
}));
