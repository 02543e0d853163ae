import {useContext} from 'react';
import {View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook, sizes, spacing} from '../../theme';
import {ScreenHeader, ScreenPlacementContext} from './ScreenHeader';

/**
 * The frame of every screen: safe areas, a header if there is a `title`, and
 * `footer` in a bottom bar that stays above the keyboard.
 */
export function Screen({
  title,
  overline,
  actions,
  footer,
  isFullWidth,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const placement = useContext(ScreenPlacementContext);
  const bottomInset = placement === 'stack' ? insets.bottom : 0;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const bottomPadding = {paddingBottom: bottomInset};

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={placement !== 'tab'}
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}>
      <View
        style={[
          styles.body,
          !isFullWidth && styles.centered,
          safeArea,
          !footer && bottomPadding,
        ]}>
        {title ? (
          <ScreenHeader title={title} overline={overline} actions={actions} />
        ) : null}
        <View style={styles.body}>{children}</View>
      </View>
      {footer ? (
        <View style={[styles.bottomBar, bottomPadding]}>
          <View style={[styles.centered, styles.footer]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
  centered: {width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center'},
  bottomBar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
