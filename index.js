// Hermes lacks crypto.getRandomValues and Intl.PluralRules, so these load first.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {nativeServices} from './src/services/native';

function PhoneApp() {
  return <App deviceServices={nativeServices} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
