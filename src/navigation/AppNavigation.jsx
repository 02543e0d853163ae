import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';
import {useDeviceServices} from '../hooks/useDeviceServices';
import {useRootStore, useStores, WorkspaceContext} from '../hooks/useStores';
import {useColors} from '../theme';
import {createLinking} from './createLinking';
import {HomeTabs} from './HomeTabs';
import {ROUTES} from './routeNames';
import {authScreens} from './screens/authScreens';
import {STACK_SCREENS} from './stackScreens';
import {WorkspaceLayout, WorkspaceScreenLayout} from './WorkspaceLayout';

const Stack = createNativeStackNavigator();
const HOME_SCREEN = {name: ROUTES.home, component: HomeTabs, storeNames: []};

function ScreenStack({screens, ...navigatorProps}) {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}} {...navigatorProps}>
      {screens.map(({name, component, storeNames}) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={{storeNames}}
        />
      ))}
    </Stack.Navigator>
  );
}

const WorkspaceStack = observer(() => {
  const {hasPermission} = useStores();
  const permittedScreens = STACK_SCREENS.filter(screen =>
    hasPermission(screen.permission),
  );
  return (
    <ScreenStack
      screens={[HOME_SCREEN, ...permittedScreens]}
      layout={props => <WorkspaceLayout {...props} />}
      screenLayout={props => <WorkspaceScreenLayout {...props} />}
    />
  );
});

export const AppNavigation = observer(() => {
  const {workspace} = useRootStore();
  const {basePath} = useDeviceServices();
  const {background} = useColors();
  const isSignedIn = Boolean(workspace);
  const theme = useMemo(
    () => ({...DefaultTheme, colors: {...DefaultTheme.colors, background}}),
    [background],
  );
  const linking = useMemo(
    () => (basePath ? createLinking(basePath, isSignedIn) : undefined),
    [basePath, isSignedIn],
  );

  return (
    <WorkspaceContext key={workspace?.user.id} value={workspace}>
      <NavigationContainer
        theme={theme}
        linking={linking}
        documentTitle={{enabled: false}}>
        {isSignedIn ? (
          <WorkspaceStack />
        ) : (
          <ScreenStack screens={authScreens} />
        )}
      </NavigationContainer>
    </WorkspaceContext>
  );
});
