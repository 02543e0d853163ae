import {View} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import {describeError} from '../../locales/describeError';
import {createStyleHook, spacing, useColors} from '../../theme';
import {AppText} from '../AppText/AppText';
import {Button} from '../Button/Button';
import {Card} from '../Card/Card';
import {IconTile} from '../Icon/Icon';

/** Fills a screen that has no content. `action` is the props of a Button. */
export function EmptyState({icon, tone = 'info', title, message, action}) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <View
          style={[styles.outerTile, {backgroundColor: colors.tints[tone]}]}
        />
        <IconTile icon={icon} tone={tone} size={92} />
      </View>
      <AppText role="heading" variant="figure" align="center">
        {title}
      </AppText>
      <AppText color="secondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

export function ErrorState({error, onRetry}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={describeError(error)}
      action={{
        label: t('common.retry'),
        variant: 'secondary',
        onPress: onRetry,
      }}
    />
  );
}

export function NoMatchState({searchText, onClear}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={
        searchText ? t('common.noMatchFor', {searchText}) : t('common.noMatch')
      }
      message={t('common.noMatchHint')}
      action={{
        label: t('common.clearFilters'),
        variant: 'secondary',
        onPress: onClear,
      }}
    />
  );
}

/** The empty state of one section of a screen. */
export function EmptyCard({icon, tone = 'neutral', message, action}) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <AppText variant="caption" color="secondary" align="center">
        {message}
      </AppText>
      {action && <Button variant="secondary" isCompact {...action} />}
    </Card>
  );
}

const useStyles = createStyleHook(() => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  illustration: {padding: 14, marginBottom: spacing.sm},
  outerTile: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: 40,
    opacity: 0.5,
  },
  message: {maxWidth: 320},
  action: {width: '100%', maxWidth: 300, marginTop: spacing.lg},
  card: {alignItems: 'center', paddingVertical: spacing.xl},
}));
