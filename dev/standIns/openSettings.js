import {updateDeviceState} from './deviceState';

export async function openSettings() {
  // eslint-disable-next-line no-alert -- The dialog represents the system's settings app.
  if (window.confirm('Settings: let Lotwise use the camera and location?')) {
    updateDeviceState({cameraStatus: 'ok', locationStatus: 'ok'});
  }
}
