import {StyleSheet, View} from 'react-native';
import {getStyle, radius, spacing, useColors} from '../../theme';
import {AppText} from '../AppText/AppText';
import {Icon} from '../Icon/Icon';

export function Badge({label, tone = 'neutral', icon}) {
  const colors = useColors();
  return (
    <View
      style={[styles.badge, getStyle('backgroundColor', colors.tints[tone])]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText
        variant="badge"
        color={tone}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
  label: {flexShrink: 1},
});
