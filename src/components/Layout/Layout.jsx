import {StyleSheet, View} from 'react-native';
import {getStyle, spacing} from '../../theme';

/** A vertical stack. `gap` names a spacing token; `fills` takes the free space. */
export function Column({gap, align, fills, style, ...viewProps}) {
  return (
    <View
      style={[
        getStyle('gap', spacing[gap]),
        getStyle('alignItems', align),
        fills && styles.fill,
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wraps,
  style,
  ...columnProps
}) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[
        styles.row,
        getStyle('justifyContent', justify),
        wraps && styles.wrap,
        style,
      ]}
      {...columnProps}
    />
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, minWidth: 0},
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
});
