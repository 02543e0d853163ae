import {createContext, useContext} from 'react';

export const RootStoreContext = createContext(null);
export const WorkspaceContext = createContext(null);

/** @returns {import('../models/RootStore').RootStore} */
export function useRootStore() {
  return useContext(RootStoreContext);
}

/**
 * The stores of the signed-in user.
 *
 * @returns {import('../models/Workspace').Workspace}
 */
export function useStores() {
  return useContext(WorkspaceContext);
}
