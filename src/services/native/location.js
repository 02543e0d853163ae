import Geolocation from 'react-native-geolocation-service';
import {readPosition} from '../readPosition';
import {requestLocationPermission} from './permissions';

// The default provider needs Google Play services, which most phones in China lack.
const PRECISE_OPTIONS = {forceLocationManager: true};
const APPROXIMATE_OPTIONS = {...PRECISE_OPTIONS, enableHighAccuracy: false};

/**
 * On Android a precise request may use GPS alone, which times out indoors. The
 * approximate one uses Wi-Fi and cells, and runs concurrently to add no delay.
 */
async function readBestPosition() {
  const approximateRequest = readPosition(Geolocation, APPROXIMATE_OPTIONS);
  const preciseResult = await readPosition(Geolocation, PRECISE_OPTIONS);
  return preciseResult.status === 'ok' ? preciseResult : approximateRequest;
}

export const location = {
  async getPosition() {
    try {
      const status = await requestLocationPermission();
      if (status !== 'ok') {
        return {status};
      }
      return await readBestPosition();
    } catch {
      return {status: 'unavailable'};
    }
  },
};
