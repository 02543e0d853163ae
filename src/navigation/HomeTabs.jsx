import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {observer} from 'mobx-react-lite';
import {ScreenPlacementContext} from '../components';
import {useIsWideLayout} from '../hooks/useLayout';
import {useStores} from '../hooks/useStores';
import {TabBar} from './TabBar';
import {TAB_SCREENS} from './tabScreens';
import {useIsSuperseded} from './topLevelRoutes';

const Tabs = createBottomTabNavigator();

export const HomeTabs = observer(({route}) => {
  const {hasPermission} = useStores();
  const isWide = useIsWideLayout();
  const isSuperseded = useIsSuperseded(route);
  return (
    <ScreenPlacementContext value="tab">
      <Tabs.Navigator
        screenOptions={{headerShown: false}}
        screenLayout={({children}) => (isSuperseded ? null : children)}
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
