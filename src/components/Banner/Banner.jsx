import {StyleSheet, View} from 'react-native';
import {radius, spacing, useColors} from '../../theme';
import {AppText} from '../AppText/AppText';
import {TextLink} from '../Button/TextLink';
import {Icon} from '../Icon/Icon';
import {Column} from '../Layout/Layout';

const ICON_BY_TONE = {
  info: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};

/** A tinted message. `action` is `{label, onPress}`. */
export function Banner({
  tone = 'info',
  icon = ICON_BY_TONE[tone],
  title,
  message,
  action,
  children,
}) {
  const colors = useColors();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, {backgroundColor: colors.tints[tone]}]}>
      <Icon name={icon} color={tone} />
      <Column fills gap="xs" style={styles.content}>
        {title ? (
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="caption" color={tone}>
            {message}
          </AppText>
        ) : null}
        {children}
        {action && (
          <View style={styles.action}>
            <TextLink
              {...action}
              color={tone}
              align="flex-start"
              isUnderlined
            />
          </View>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  content: {paddingTop: 1},
  action: {alignItems: 'flex-start', marginTop: spacing.xxs},
});
