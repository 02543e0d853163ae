import {network as browserNetwork} from '../../web/services/network';
import {getDeviceState} from './deviceState';

export const network = {
  subscribe(serverUrl, listener) {
    const reportState = () =>
      listener(navigator.onLine && !getDeviceState().isAirplaneMode);
    const unsubscribeBrowser = browserNetwork.subscribe(serverUrl, reportState);
    window.addEventListener('storage', reportState);
    return () => {
      unsubscribeBrowser();
      window.removeEventListener('storage', reportState);
    };
  },
};
