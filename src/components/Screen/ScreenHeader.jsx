import {useNavigation} from '@react-navigation/native';
import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {useIsWideLayout} from '../../hooks/useLayout';
import {useTranslation} from '../../hooks/useTranslation';
import {sizes, spacing} from '../../theme';
import {AppText} from '../AppText/AppText';
import {IconButton} from '../Button/IconButton';
import {Column, Row} from '../Layout/Layout';
import {useWindowTitle} from './useWindowTitle';

/** Where a screen is shown: on the `stack`, as a `tab`, or as a `pane` beside a list. */
export const ScreenPlacementContext = createContext('stack');

export function ScreenHeader({title, overline, actions}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const placement = useContext(ScreenPlacementContext);
  const isWide = useIsWideLayout();
  const wideStyle = isWide && styles.wideHeader;

  useWindowTitle(placement === 'pane' ? null : title);

  if (placement !== 'stack') {
    return (
      <Row style={[styles.topLevelHeader, wideStyle]}>
        <Column fills>
          {overline ? (
            <AppText variant="caption" color="secondary" numberOfLines={1}>
              {overline}
            </AppText>
          ) : null}
          <AppText
            role="heading"
            variant={placement === 'tab' ? 'title' : 'heading'}
            numberOfLines={1}>
            {title}
          </AppText>
        </Column>
        {actions}
        {placement === 'pane' && (
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={() => navigation.setParams({selectedId: undefined})}
          />
        )}
      </Row>
    );
  }
  return (
    <Row style={[styles.stackHeader, wideStyle]}>
      <Row style={styles.side}>
        <IconButton
          icon="chevron-left"
          size={28}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      </Row>
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={1}
        style={styles.title}>
        {title}
      </AppText>
      <Row justify="flex-end" style={styles.side}>
        <Row gap={isWide ? 'sm' : 'xxs'} style={styles.actions}>
          {actions}
        </Row>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  topLevelHeader: {
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  stackHeader: {minHeight: 56, paddingHorizontal: spacing.xs},
  wideHeader: {
    minHeight: 76,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  side: {flexGrow: 1},
  // At least as wide as the back button, which centres the title.
  actions: {minWidth: sizes.touchTarget},
  title: {flexShrink: 1},
});
