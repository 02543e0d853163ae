import {when} from 'mobx';
import {RootStore} from '../src/models/RootStore';
import {createDeviceServices} from './inMemoryDevice';
import {PASSWORD} from './inMemoryServer/Accounts';
import {startInMemoryServer} from './inMemoryServer/InMemoryServer';
import {addTeardown} from './teardown';

/**
 * Returns `{server, deviceServices, user}`, and creates those that `options`
 * lacks. With `role`, the device holds the session of a new user.
 */
export async function prepareDevice({role, ...options} = {}) {
  const server = options.server ?? (await startInMemoryServer());
  const deviceServices =
    options.deviceServices ??
    createDeviceServices({defaultServerUrl: server.url});
  const user = role && server.accounts.addUser({role});
  if (user) {
    const {session} = new RootStore(deviceServices);
    await session.signIn({email: user.email, password: PASSWORD});
  }
  return {server, deviceServices, user};
}

/** Starts the app without screens, and waits for its first sync. */
export async function startStores(options) {
  const device = await prepareDevice(options);
  const rootStore = new RootStore(device.deviceServices);
  addTeardown(rootStore.startApp());
  await when(() => rootStore.isReady);
  await rootStore.workspace?.sync.syncNow();
  return {...device, rootStore, workspace: rootStore.workspace};
}
