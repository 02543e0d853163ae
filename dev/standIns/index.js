import {browserServices} from '../../web/services';
import {barcodeScanner} from './barcodeScanner';
import {camera, textRecognition} from './camera';
import {location} from './location';
import {network} from './network';
import {openSettings} from './openSettings';
import {tokenStorage} from './tokenStorage';

/** @type {import('../../src/services/deviceServices').DeviceServices} */
export const standInServices = {
  ...browserServices,
  defaultServerUrl: import.meta.env.VITE_SERVER_URL,
  isServerUrlEditable: true,
  basePath: 'app',
  tokenStorage,
  network,
  camera,
  textRecognition,
  barcodeScanner,
  location,
  openSettings,
};
