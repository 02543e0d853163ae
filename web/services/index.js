import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {setColorScheme, setLanguage} from './appearance';
import {camera} from './camera';
import {DateInput} from './DateInput';
import {files} from './files';
import {images} from './images';
import {location} from './location';
import {network} from './network';
import {sharing} from './sharing';
import {viewCapture} from './viewCapture';

/**
 * The DeviceServices that browser APIs provide. An entry point adds
 * `defaultServerUrl`, `isServerUrlEditable`, `basePath` and `tokenStorage`.
 */
export const browserServices = {
  getLocale: () => navigator.language,
  setColorScheme,
  setLanguage,
  storage: createAsyncStorage('lotwise'),
  network,
  DateInput,
  camera,
  images,
  textRecognition: null,
  barcodeScanner: null,
  location,
  files,
  viewCapture,
  sharing,
  openSettings: null,
};
