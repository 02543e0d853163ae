import {findText, openTab} from './actions.mjs';
import {setDeviceState} from './device.mjs';

export function setAirplaneMode(page, isAirplaneMode) {
  return setDeviceState(page, {isAirplaneMode});
}

/** Opens the More tab, which shows the sync status. */
export async function waitUntilSynced(page) {
  await openTab(page, 'More');
  await findText(page, 'Everything is up to date').waitFor();
}
