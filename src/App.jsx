import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ConfirmProvider, ToastHost} from './components';
import {DeviceServicesContext} from './hooks/useDeviceServices';
import {LayoutProvider} from './hooks/useLayout';
import {RootStoreContext, useRootStore} from './hooks/useStores';
import {LanguageContext} from './hooks/useTranslation';
import {RootStore} from './models/RootStore';
import {AppNavigation} from './navigation/AppNavigation';
import {ErrorBoundary} from './screens/common/ErrorBoundary';
import {LaunchScreen} from './screens/common/LaunchScreen';
import {ThemeContext} from './theme';

const ThemedApp = observer(() => {
  const {isReady, settings} = useRootStore();
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const {colorScheme} = settings.choices;
  const scheme = colorScheme === 'system' ? deviceScheme : colorScheme;

  return (
    <ThemeContext value={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <LanguageContext value={settings.language}>
        <ErrorBoundary>
          <ConfirmProvider>
            {isReady ? <AppNavigation /> : <LaunchScreen />}
          </ConfirmProvider>
        </ErrorBoundary>
        <ToastHost />
      </LanguageContext>
    </ThemeContext>
  );
});

/** @param {{deviceServices: import('./services/deviceServices').DeviceServices}} props */
export function App({deviceServices}) {
  const [rootStore] = useState(() => new RootStore(deviceServices));
  useEffect(() => rootStore.startApp(), [rootStore]);

  return (
    <DeviceServicesContext value={deviceServices}>
      <RootStoreContext value={rootStore}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <LayoutProvider>
                <ThemedApp />
              </LayoutProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </RootStoreContext>
    </DeviceServicesContext>
  );
}
