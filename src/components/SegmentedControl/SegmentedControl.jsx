import {Pressable, View} from 'react-native';
import {useIsNarrowLayout} from '../../hooks/useLayout';
import {createStyleHook, radius, sizes, spacing} from '../../theme';
import {AppText} from '../AppText/AppText';

/** `options` are `{value, label}`. */
export function SegmentedControl({label, options, value, onChange}) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={({pressed}) => [
              styles.target,
              options.length < 3 && styles.equalWidth,
              pressed && styles.pressed,
            ]}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant={isNarrow ? 'badge' : 'label'}
                color={isSelected ? 'text' : 'secondary'}
                numberOfLines={1}>
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 3,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  target: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: 3,
    borderRadius: radius.control,
  },
  equalWidth: {flexBasis: 0},
  pressed: {opacity: 0.6},
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: 10,
  },
  selected: {backgroundColor: colors.raised, boxShadow: colors.cardShadow},
}));
