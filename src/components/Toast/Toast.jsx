import {AccessibilityInfo, Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {describeError} from '../../locales/describeError';
import {createStyleHook, radius, sizes, spacing} from '../../theme';
import {AppText} from '../AppText/AppText';
import {Icon} from '../Icon/Icon';

const VISIBILITY_MS = {success: 2500, info: 3500, danger: 6000};
const ICON_BY_TONE = {
  success: 'check-circle',
  info: 'information',
  danger: 'alert-circle',
};

export function showToast(message, tone = 'success') {
  Toast.show({
    type: 'message',
    text1: message,
    props: {tone},
    visibilityTime: VISIBILITY_MS[tone],
  });
  // iOS has no live regions.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

export function showErrorToast(error) {
  showToast(describeError(error), 'danger');
}

function ToastMessage({message, tone}) {
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={styles.toast}>
      <Icon name={ICON_BY_TONE[tone]} color={tone} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG = {
  message: ({text1, props}) =>
    text1 ? <ToastMessage message={text1} tone={props.tone} /> : null,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.xs}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  toast: {
    maxWidth: sizes.dialogWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    // Leaves the header's back button and actions uncovered.
    marginHorizontal: sizes.touchTarget + spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
    boxShadow: colors.overlayShadow,
  },
  message: {flexShrink: 1},
}));
