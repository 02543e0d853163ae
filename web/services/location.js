import {readPosition} from '../../src/services/readPosition';

export const location = {
  getPosition: async () =>
    navigator.geolocation
      ? readPosition(navigator.geolocation)
      : {status: 'unavailable'},
};
