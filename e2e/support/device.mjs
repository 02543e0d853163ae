const STORAGE_KEY = 'lotwise.deviceState';

/**
 * Changes the simulated phone of a loaded `page`. The keys of `changes` are
 * those of dev/standIns/deviceState.js. The state survives a reload.
 */
export function setDeviceState(page, changes) {
  return page.evaluate(
    ([key, newValues]) => {
      const state = {...JSON.parse(localStorage.getItem(key)), ...newValues};
      localStorage.setItem(key, JSON.stringify(state));
      // The browser sends this event only to other documents.
      window.dispatchEvent(new StorageEvent('storage', {key}));
    },
    [STORAGE_KEY, changes],
  );
}
