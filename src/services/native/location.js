import Geolocation from 'react-native-geolocation-service';
import {readPosition} from '../readPosition';
import {requestLocationPermission} from './permissions';

export const location = {
  async getPosition() {
    try {
      const status = await requestLocationPermission();
      if (status !== 'ok') {
        return {status};
      }
      // The default provider needs Google Play services, which most phones in China lack.
      return await readPosition(Geolocation, {forceLocationManager: true});
    } catch {
      return {status: 'unavailable'};
    }
  },
};
