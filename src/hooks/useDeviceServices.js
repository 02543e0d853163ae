import {createContext, useContext} from 'react';

export const DeviceServicesContext = createContext(null);

/** @returns {import('../services/deviceServices').DeviceServices} */
export function useDeviceServices() {
  return useContext(DeviceServicesContext);
}
