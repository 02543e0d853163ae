import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {ScreenPlacementContext} from '../components';
import {useIsWideLayout} from '../hooks/useLayout';
import {useStores} from '../hooks/useStores';
import {TabBar} from './TabBar';
import {TAB_SCREENS} from './tabScreens';
import {useIsSuperseded} from './topLevelRoutes';

const Tabs = createBottomTabNavigator();

/** False while a launch at another screen's address has kept the tabs covered. */
function useWasFocused(navigation) {
  const [wasFocused, setWasFocused] = useState(navigation.isFocused);
  useEffect(
    () => navigation.addListener('focus', () => setWasFocused(true)),
    [navigation],
  );
  return wasFocused;
}

export const HomeTabs = observer(({route, navigation}) => {
  const {hasPermission} = useStores();
  const isWide = useIsWideLayout();
  const isSuperseded = useIsSuperseded(route);
  const wasFocused = useWasFocused(navigation);
  return (
    <ScreenPlacementContext value="tab">
      <Tabs.Navigator
        screenOptions={{headerShown: false}}
        screenLayout={({children}) =>
          wasFocused && !isSuperseded ? children : null
        }
        backBehavior={isWide ? 'fullHistory' : 'firstRoute'}
        tabBar={props => (isWide ? null : <TabBar {...props} />)}>
        {TAB_SCREENS.filter(tab => hasPermission(tab.permission)).map(
          ({name, component}) => (
            <Tabs.Screen key={name} name={name} component={component} />
          ),
        )}
      </Tabs.Navigator>
    </ScreenPlacementContext>
  );
});
