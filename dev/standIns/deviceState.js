// The state of the simulated phone. It is kept in localStorage, which the
// preview page and the app's frame share.

const STORAGE_KEY = 'lotwise.deviceState';

const DEFAULT_STATE = {isAirplaneMode: false};

export function getDeviceState() {
  return {...DEFAULT_STATE, ...JSON.parse(localStorage.getItem(STORAGE_KEY))};
}

export function updateDeviceState(changes) {
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({...getDeviceState(), ...changes}),
  );
}
