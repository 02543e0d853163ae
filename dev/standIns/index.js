import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {DateInput} from '../../web/services/DateInput';
import {network} from './network';
import {tokenStorage} from './tokenStorage';

/** @type {import('../../src/services/deviceServices').DeviceServices} */
export const standInServices = {
  defaultServerUrl: import.meta.env.VITE_SERVER_URL,
  isServerUrlEditable: true,
  basePath: 'app',
  getLocale: () => navigator.language,
  storage: createAsyncStorage('lotwise'),
  tokenStorage,
  network,
  DateInput,
};
