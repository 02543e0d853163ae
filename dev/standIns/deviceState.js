// The state of the simulated phone. It is kept in localStorage, which the
// preview page and the app's frame share.

const STORAGE_KEY = 'lotwise.deviceState';

const DEFAULT_STATE = {
  isAirplaneMode: false,
  /** ok, denied, cancelled or unavailable. */
  cameraStatus: 'ok',
  /** What the camera photographs: a key of buildSampleScans(). */
  sampleScan: 'registration',
  /** ok, denied, unavailable or timeout. */
  locationStatus: 'ok',
  position: {lat: 30.2741, lng: 120.1551},
};

export function getDeviceState() {
  return {...DEFAULT_STATE, ...JSON.parse(localStorage.getItem(STORAGE_KEY))};
}

export function updateDeviceState(changes) {
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({...getDeviceState(), ...changes}),
  );
}
