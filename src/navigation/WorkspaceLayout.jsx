import {StyleSheet, View} from 'react-native';
import {Column, ScreenPlacementContext} from '../components';
import {useIsWideLayout} from '../hooks/useLayout';
import {CacheLoader} from './CacheLoader';
import {isTopLevelRoute, useIsSuperseded} from './topLevelRoutes';
import {ROUTES} from './routeNames';
import {Sidebar} from './Sidebar';

export function WorkspaceLayout({state, navigation, children}) {
  const isWide = useIsWideLayout();
  return (
    <View style={styles.layout}>
      {isWide && <Sidebar state={state} navigation={navigation} />}
      <Column fills role="main">
        {children}
      </Column>
    </View>
  );
}

/** A screen that the sidebar opens looks like a tab. */
export function WorkspaceScreenLayout({route, options, children}) {
  const isInSidebar = useIsWideLayout() && isTopLevelRoute(route);
  const isSuperseded = useIsSuperseded(route);
  // HomeTabs unmounts its own screens: its navigator holds the selected tab.
  if (isSuperseded && route.name !== ROUTES.home) {
    return null;
  }
  return (
    <ScreenPlacementContext value={isInSidebar ? 'tab' : 'stack'}>
      <CacheLoader storeNames={options.storeNames}>{children}</CacheLoader>
    </ScreenPlacementContext>
  );
}

const styles = StyleSheet.create({
  layout: {flex: 1, flexDirection: 'row'},
});
