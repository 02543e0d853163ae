import {ContactStore} from '../../src/models/ContactStore';
import {CustomerStore} from '../../src/models/CustomerStore';
import {TouchpointStore} from '../../src/models/TouchpointStore';
import {UserStore} from '../../src/models/UserStore';
import {ApiClient} from '../../src/services/api/ApiClient';
import {ApiError} from '../../src/services/api/ApiError';
import {JsonStorage} from '../../src/services/storage/JsonStorage';
import {SyncEngine} from '../../src/services/sync/SyncEngine';
import {createStorage} from '../inMemoryDevice';
import {PERMISSIONS_BY_ROLE} from '../inMemoryServer/contract';

export const STORE_NAMES = ['customers', 'contacts', 'touchpoints'];
export const FAULTS = [
  'dropRequest',
  'dropResponse',
  'delayResponse',
  'restartApp',
];
const RESPONSE_DELAY_MS = 40;

function createClient(serverUrl, {accessToken}) {
  return new ApiClient({
    getServerUrl: () => serverUrl,
    getAccessToken: () => accessToken,
  });
}

/** The app's sync engine and stores, on a link that fails as the test schedules. */
export class SimulatedDevice {
  keyValueStorage = createStorage();
  /** One of FAULTS, or null for none, for each of the next reads and writes. */
  faultsByKind = {read: [], write: []};
  isOnline = true;
  /** The current workspace, and those that a restart has ended. */
  workspaces = [];

  constructor(serverUrl, session) {
    this.serverUrl = serverUrl;
    this.session = session;
    this.user = session.user;
    this.reliableClient = createClient(serverUrl, session);
    this.startApp();
  }

  get workspace() {
    return this.workspaces.at(-1);
  }

  get sync() {
    return this.workspace.sync;
  }

  async sendUnreliably(workspace, config) {
    const connectionError = new ApiError(
      'unreachable',
      `${config.method} ${config.url} was dropped`,
    );
    if (workspace.sync.isStopped || !this.isOnline) {
      throw connectionError;
    }
    const fault =
      this.faultsByKind[config.method === 'get' ? 'read' : 'write'].shift();
    if (fault === 'dropRequest') {
      throw connectionError;
    }
    const response = this.reliableClient.sendRequest(config);
    await Promise.allSettled([response]);
    if (fault === 'delayResponse') {
      await new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS));
    }
    if (fault === 'restartApp' && !workspace.sync.isStopped) {
      this.restartApp();
    }
    if (fault === 'dropResponse' || workspace.sync.isStopped) {
      throw connectionError;
    }
    return response;
  }

  startApp() {
    const {user} = this;
    const storage = new JsonStorage(this.keyValueStorage, '');
    const client = createClient(this.serverUrl, this.session);
    const hasPermission = name => PERMISSIONS_BY_ROLE[user.role].includes(name);
    const sync = new SyncEngine({storage, hasPermission, onScopeChange() {}});
    // No role changes and no token expires in a simulation.
    const session = {refreshAccessToken() {}};
    const workspace = {user, session, storage, client, sync, hasPermission};
    client.sendRequest = config => this.sendUnreliably(workspace, config);
    workspace.users = new UserStore(workspace);
    workspace.customers = new CustomerStore(workspace);
    workspace.contacts = new ContactStore(workspace);
    workspace.touchpoints = new TouchpointStore(workspace);
    this.workspaces.push(workspace);
    sync.setOnline(this.isOnline);
  }

  /** Like the end of the process: nothing more is stored or sent. */
  terminateApp() {
    this.sync.stopSyncing();
    this.workspace.storage.closeScope();
  }

  restartApp() {
    this.terminateApp();
    this.startApp();
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.sync.setOnline(isOnline);
  }

  /** Syncs, and waits for the requests that ended workspaces still have in flight. */
  finishRequests() {
    return Promise.all(this.workspaces.map(({sync}) => sync.syncNow()));
  }
}
