import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';
import {useDeviceServices} from '../hooks/useDeviceServices';
import {useRootStore, useStores, WorkspaceContext} from '../hooks/useStores';
import {useTranslation} from '../hooks/useTranslation';
import {useColors} from '../theme';
import {joinParts} from '../utils/text';
import {createLinking} from './createLinking';
import {HomeTabs} from './HomeTabs';
import {ROUTES} from './routeNames';
import {authScreens} from './screens/authScreens';
import {STACK_SCREENS} from './stackScreens';
import {WorkspaceLayout, WorkspaceScreenLayout} from './WorkspaceLayout';

const Stack = createNativeStackNavigator();

function ScreenStack({screens, ...navigatorProps}) {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}} {...navigatorProps}>
      {screens.map(({name, component}) => (
        <Stack.Screen key={name} name={name} component={component} />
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
      screens={[{name: ROUTES.home, component: HomeTabs}, ...permittedScreens]}
      layout={props => <WorkspaceLayout {...props} />}
      screenLayout={props => <WorkspaceScreenLayout {...props} />}
    />
  );
});

export const AppNavigation = observer(() => {
  const {t} = useTranslation();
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
        documentTitle={{
          formatter: options =>
            joinParts([options?.title, t('common.appName')]),
        }}>
        {isSignedIn ? (
          <WorkspaceStack />
        ) : (
          <ScreenStack screens={authScreens} />
        )}
      </NavigationContainer>
    </WorkspaceContext>
  );
});
