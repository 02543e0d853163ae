import {observer} from 'mobx-react-lite';
import {Pressable, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, Column, Icon, Logo, Row} from '../components';
import {useFormat} from '../hooks/useFormat';
import {useStores} from '../hooks/useStores';
import {useTranslation} from '../hooks/useTranslation';
import {createStyleHook, radius, sizes, spacing} from '../theme';
import {findSelectedEntry, SIDEBAR_ENTRIES} from './sidebarEntries';
import {isTopLevelRoute} from './topLevelRoutes';
import {ROUTES} from './routeNames';

function SidebarLink({icon, label, variant = 'body', isSelected, onPress}) {
  const styles = useStyles();
  const color = isSelected ? 'info' : 'secondary';
  return (
    <Pressable
      role="button"
      aria-current={isSelected ? 'page' : undefined}
      onPress={onPress}
      style={({hovered, pressed}) => [
        styles.link,
        (hovered || pressed) && styles.hoveredLink,
        isSelected && styles.selectedLink,
      ]}>
      <Icon name={icon} color={color} />
      <AppText
        variant={isSelected ? 'bodyStrong' : variant}
        color={color}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const SyncStatusLink = observer(({onPress}) => {
  const {t} = useTranslation();
  const {formatShortDateTime} = useFormat();
  const {sync} = useStores();
  const syncedLabel = sync.lastSyncedAt
    ? t('common.syncedAt', {time: formatShortDateTime(sync.lastSyncedAt)})
    : t('common.loading');
  return (
    <SidebarLink
      variant="caption"
      icon={sync.isDisconnected ? 'cloud-off-outline' : 'cloud-check-outline'}
      label={sync.isDisconnected ? t('common.offline') : syncedLabel}
      onPress={onPress}
    />
  );
});

/** Replaces the tab bar in the wide layout. `state` and `navigation` are the stack's. */
export const Sidebar = observer(({state, navigation}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {company, hasPermission} = useStores();
  const entries = SIDEBAR_ENTRIES.filter(entry =>
    hasPermission(entry.permission),
  );
  const selectedEntry = findSelectedEntry(entries, state);

  // Closes the details and forms on top, so an edited form asks first, and keeps
  // the earlier lists, so Back returns to them.
  function openEntry({routeName, isTab}) {
    const route = isTab
      ? {name: ROUTES.home, params: {screen: routeName}}
      : {name: routeName};
    const keptRoutes = state.routes.slice(
      0,
      state.routes.findLastIndex(isTopLevelRoute) + 1,
    );
    if (keptRoutes.at(-1).name === route.name) {
      navigation.navigate(route.name, route.params, {pop: true});
    } else {
      navigation.reset({
        ...state,
        index: keptRoutes.length,
        routes: [...keptRoutes, route],
      });
    }
  }

  return (
    <View
      role="navigation"
      style={[
        styles.sidebar,
        {paddingTop: insets.top, paddingBottom: insets.bottom},
      ]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Row gap="md" style={styles.brand}>
          <Logo size={38} />
          <Column fills>
            <AppText variant="heading">{t('common.appName')}</AppText>
            <AppText variant="footnote" color="secondary" numberOfLines={1}>
              {company.name}
            </AppText>
          </Column>
        </Row>
        {entries.map(entry => (
          <SidebarLink
            key={entry.routeName}
            icon={entry.icon}
            label={t(entry.labelKey)}
            isSelected={entry === selectedEntry}
            onPress={() => openEntry(entry)}
          />
        ))}
        <Column fills />
        <SyncStatusLink
          onPress={() => openEntry({routeName: ROUTES.syncStatus})}
        />
      </ScrollView>
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  sidebar: {
    width: sizes.sidebarWidth,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {flexGrow: 1, gap: spacing.xxs, padding: spacing.md},
  brand: {padding: spacing.sm, paddingRight: 0, marginBottom: spacing.sm},
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  hoveredLink: {backgroundColor: colors.highlight},
  selectedLink: {backgroundColor: colors.tints.info},
  label: {flex: 1},
}));
