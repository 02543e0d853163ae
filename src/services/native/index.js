import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Appearance, Linking} from 'react-native';
import {barcodeScanner} from './barcodeScanner';
import {camera} from './camera';
import {DateInput} from './DateInput';
import {getDefaultServerUrl} from './defaultServerUrl';
import {files} from './files';
import {images} from './images';
import {location} from './location';
import {network} from './network';
import {sharing} from './sharing';
import {textRecognition} from './textRecognition';
import {tokenStorage} from './tokenStorage';
import {viewCapture} from './viewCapture';

/** @type {import('../deviceServices').DeviceServices} */
export const nativeServices = {
  defaultServerUrl: getDefaultServerUrl(),
  isServerUrlEditable: true,
  basePath: null,
  getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  setColorScheme: scheme =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
  setLanguage: null,
  setWindowTitle: null,
  storage: createAsyncStorage('lotwise'),
  tokenStorage,
  network,
  DateInput,
  camera,
  images,
  textRecognition,
  barcodeScanner,
  location,
  files,
  viewCapture,
  sharing,
  openSettings: () => Linking.openSettings(),
};
