import {View} from 'react-native';
import {AppText, Icon, Touchable} from '../components';
import {useTranslation} from '../hooks/useTranslation';
import {createStyleHook, radius, spacing} from '../theme';
import {TAB_SCREENS} from './tabScreens';

export function TabBar({state, navigation, insets}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {paddingBottom: Math.max(insets.bottom, spacing.sm)},
      ]}>
      {state.routes.map((route, index) => {
        const tab = TAB_SCREENS.find(({name}) => name === route.name);
        const isSelected = index === state.index;
        const color = isSelected ? 'info' : 'secondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(tab.labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={styles.tab}>
            <View
              style={[
                styles.indicator,
                isSelected && styles.selectedIndicator,
              ]}>
              <Icon
                name={isSelected ? tab.selectedIcon : tab.icon}
                size={22}
                color={color}
              />
            </View>
            <AppText
              variant="tab"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}>
              {t(tab.labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {flex: 1, alignItems: 'center', gap: 3, paddingTop: spacing.sm},
  indicator: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  selectedIndicator: {backgroundColor: colors.tints.info},
}));
