import {useEffect} from 'react';
import {Modal, Pressable, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsWideLayout} from '../../hooks/useLayout';
import {useTranslation} from '../../hooks/useTranslation';
import {createStyleHook, radius, sizes, spacing} from '../../theme';
import {AppText} from '../AppText/AppText';
import {IconButton} from '../Button/IconButton';
import {FieldScrollView} from '../FieldScrollView/FieldScrollView';
import {Column, Row} from '../Layout/Layout';

const ENTRY_OFFSET = 48;
const ENTRY_DURATION_MS = 160;

function SheetPanel({title, subtitle, footer, isTall, onClose, children}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const offset = useSharedValue(ENTRY_OFFSET);
  const entryStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));
  useEffect(
    () => offset.set(withTiming(0, {duration: ENTRY_DURATION_MS})),
    [offset],
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.overlay}>
      <View
        style={[
          styles.container,
          isWide && styles.dialogContainer,
          {paddingTop: insets.top + spacing.xl},
        ]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={styles.backdrop}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isWide && styles.dialog,
            isTall && styles.tall,
            {paddingBottom: insets.bottom + spacing.md},
            entryStyle,
          ]}>
          <Row style={styles.header}>
            <Column fills>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="caption" color="secondary" numberOfLines={2}>
                  {subtitle}
                </AppText>
              ) : null}
            </Column>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={() => {
                onClose();
              }}
            />
          </Row>
          {children}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet, or a dialog in the wide layout. Its content mounts when it opens. */
export function Sheet({isOpen, ...panelProps}) {
  if (!isOpen) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      onRequestClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Modal>
  );
}

/** The scrolling body of a Sheet. Rows bring their own padding: pass `hasRows`. */
export function SheetContent({hasRows, children}) {
  const styles = useStyles();
  return (
    <FieldScrollView
      style={styles.scroll}
      contentContainerStyle={!hasRows && styles.content}>
      {children}
    </FieldScrollView>
  );
}

const useStyles = createStyleHook(colors => ({
  overlay: {flex: 1, backgroundColor: colors.backdrop},
  container: {flex: 1, justifyContent: 'flex-end'},
  dialogContainer: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.xl,
  },
  backdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    outlineWidth: 0,
  },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  dialog: {width: sizes.dialogWidth, borderRadius: radius.sheet},
  tall: {height: 680},
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  scroll: {flexGrow: 0},
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
}));
