import {action, computed, makeObservable, observableRef, when} from 'mobx';
import {AppState} from 'react-native';
import {createOperationsApi} from '../services/api/operationsApi';
import {ImageUploader} from '../services/sync/ImageUploader';
import {QueryCache} from '../services/sync/QueryCache';
import {getLocalImages} from '../services/sync/queuedWrites';
import {SyncEngine} from '../services/sync/SyncEngine';
import {getCalendarDate} from '../utils/dates';
import {createAreaStores} from './createAreaStores';
import {precomputeLists} from './precomputeLists';

const SYNC_INTERVAL_MS = 60_000;

/** One signed-in user's data: the sync engine and a store for each area. */
export class Workspace {
  now = new Date();

  constructor(rootStore, account) {
    this.account = account;
    this.session = rootStore.session;
    this.settings = rootStore.settings;
    this.deviceServices = rootStore.deviceServices;
    this.client = this.session.createClient(account.user.id);
    this.storage = rootStore.storage.createScope(`users/${account.user.id}`);
    makeObservable(this, {
      account: observableRef,
      now: observableRef,
      today: computed,
      refreshIfActive: action,
    });

    const operationsApi = createOperationsApi(this.client);
    this.imageUploader = new ImageUploader(this.client, this.deviceServices);
    this.sync = new SyncEngine({
      storage: this.storage,
      imageUploader: this.imageUploader,
      isOperationApplied: async opId =>
        (await operationsApi.getOperationStatus(opId)).isApplied,
      hasPermission: this.hasPermission,
      onScopeChange: () => this.handleScopeChange(),
    });
    this.queries = new QueryCache(
      this.storage.createScope('cache/queries'),
      this.sync,
    );
    Object.assign(this, createAreaStores(this));
  }

  get user() {
    return this.account.user;
  }

  get company() {
    return this.account.company;
  }

  /** The calendar date in the company's time zone, as on the server. */
  get today() {
    return getCalendarDate(this.now, this.company.timeZone);
  }

  hasPermission = permission => this.user.permissions.includes(permission);

  async handleScopeChange() {
    await this.session.refreshAccessToken();
    await this.queries.clearResults();
    await this.listPreviews.clearRows();
  }

  /** Reads what the first screen shows, so that it renders once. Never rejects. */
  restoreFirstScreen() {
    return Promise.all([
      this.queries.restoreResult(this.dashboard.getFiguresQuery().key),
      this.listPreviews.restoreRows(),
    ]);
  }

  async prepareLists() {
    await when(() => this.sync.caches.isRestored);
    await precomputeLists(this);
    await when(() => !this.sync.isSyncing);
    await this.listPreviews.saveRows();
  }

  refreshIfActive() {
    if (AppState.currentState === 'background') {
      this.sync.caches.persistCaches();
      this.listPreviews.saveRows();
    } else {
      this.now = new Date();
      this.sync.syncNow();
    }
  }

  startSyncing() {
    // The first sync reports an unreadable queue as its `lastError`.
    this.sync.restoreState().catch(() => {});
    this.prepareLists();
    const unsubscribeNetwork = this.deviceServices.network.subscribe(
      this.settings.serverUrl,
      isOnline => this.sync.setOnline(isOnline),
    );
    const appStateSubscription = AppState.addEventListener('change', () =>
      this.refreshIfActive(),
    );
    const intervalId = setInterval(
      () => this.refreshIfActive(),
      SYNC_INTERVAL_MS,
    );
    this.removeListeners = () => {
      unsubscribeNetwork();
      appStateSubscription.remove();
      clearInterval(intervalId);
    };
  }

  /** A response that arrives later can no longer change what the next session stores. */
  stopSyncing() {
    this.removeListeners();
    this.sync.stopSyncing();
    this.storage.closeScope();
  }

  async deleteQueuedImages() {
    for (const image of this.sync.queue.writes.flatMap(getLocalImages)) {
      await this.imageUploader.deleteImage(image);
    }
  }
}
