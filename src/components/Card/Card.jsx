import {Children, Fragment} from 'react';
import {View} from 'react-native';
import {createStyleHook, radius, spacing} from '../../theme';

export function Card({gap = 'md', style, ...viewProps}) {
  const styles = useStyles();
  return (
    <View
      style={[styles.surface, styles.padded, {gap: spacing[gap]}, style]}
      {...viewProps}
    />
  );
}

export function Divider({isInset}) {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

/** A card of rows with a divider between them. Renders nothing without rows. */
export function RowGroup({children}) {
  const styles = useStyles();
  const rows = Children.toArray(children);
  if (rows.length === 0) {
    return null;
  }
  return (
    <View style={[styles.surface, styles.clipped]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  surface: {
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: colors.cardShadow,
  },
  padded: {padding: spacing.lg},
  clipped: {overflow: 'hidden'},
  divider: {height: 1, backgroundColor: colors.border},
  inset: {marginHorizontal: spacing.lg},
}));
