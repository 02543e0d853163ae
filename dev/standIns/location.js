import {getDeviceState} from './deviceState';

export const location = {
  async getPosition() {
    const {locationStatus: status, position} = getDeviceState();
    return status === 'ok' ? {status, ...position} : {status};
  },
};
