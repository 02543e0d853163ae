import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {observer} from 'mobx-react-lite';
import {ScreenPlacementContext} from '../components';
import {useStores} from '../hooks/useStores';
import {TabBar} from './TabBar';
import {TAB_SCREENS} from './tabScreens';

const Tabs = createBottomTabNavigator();

export const HomeTabs = observer(() => {
  const {hasPermission} = useStores();
  return (
    <ScreenPlacementContext value="tab">
      <Tabs.Navigator
        screenOptions={{headerShown: false}}
        tabBar={props => <TabBar {...props} />}>
        {TAB_SCREENS.filter(tab => hasPermission(tab.permission)).map(
          ({name, component}) => (
            <Tabs.Screen key={name} name={name} component={component} />
          ),
        )}
      </Tabs.Navigator>
    </ScreenPlacementContext>
  );
});
