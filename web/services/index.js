import {setColorScheme, setLanguage, setWindowTitle} from './appearance';
import {camera} from './camera';
import {DateInput} from './DateInput';
import {files} from './files';
import {images} from './images';
import {location} from './location';
import {network} from './network';
import {sharing} from './sharing';
import {storage} from './storage';
import {viewCapture} from './viewCapture';

/**
 * The DeviceServices that browser APIs provide. An entry point adds
 * `defaultServerUrl`, `isServerUrlEditable`, `basePath` and `tokenStorage`.
 */
export const browserServices = {
  getLocale: () => navigator.language,
  setColorScheme,
  setLanguage,
  setWindowTitle,
  storage,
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
