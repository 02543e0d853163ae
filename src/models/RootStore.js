import {
  makeObservable,
  observable,
  observableRef,
  reaction,
  runInAction,
} from 'mobx';
import {i18n} from '../locales/i18n';
import {JsonStorage} from '../services/storage/JsonStorage';
import {SessionStore} from './SessionStore';
import {SettingsStore} from './SettingsStore';
import {Workspace} from './Workspace';

// A release that changes a stored format takes the next prefix and migrates the
// settings, the account and the write queues to it.
const STORAGE_FORMAT_PREFIX = 'v1/';

export class RootStore {
  isReady = false;
  /** The signed-in user's stores; replaced whenever the user changes. */
  workspace = null;

  constructor(deviceServices) {
    this.deviceServices = deviceServices;
    this.storage = new JsonStorage(
      deviceServices.storage,
      STORAGE_FORMAT_PREFIX,
    );
    this.settings = new SettingsStore(this.storage, deviceServices);
    this.session = new SessionStore({
      storage: this.storage,
      tokenStorage: deviceServices.tokenStorage,
      settings: this.settings,
    });
    makeObservable(this, {isReady: observable, workspace: observableRef});
  }

  /** Restores the stored state. Returns a function that stops all activity. */
  startApp() {
    const disposers = [
      reaction(
        () => this.settings.language,
        language => {
          i18n.changeLanguage(language);
          this.deviceServices.setLanguage?.(language);
        },
        {fireImmediately: true},
      ),
      reaction(
        () => this.settings.choices.colorScheme,
        colorScheme => this.deviceServices.setColorScheme?.(colorScheme),
        {fireImmediately: true},
      ),
      reaction(
        () => this.session.account,
        account => this.updateWorkspace(account),
        {fireImmediately: true},
      ),
    ];
    this.restoreState();
    return () => {
      disposers.forEach(dispose => dispose());
      runInAction(() => this.updateWorkspace(null));
    };
  }

  async restoreState() {
    try {
      await this.settings.restoreChoices();
      await this.session.restoreSession();
      await this.workspace?.restoreFirstScreen();
    } finally {
      runInAction(() => {
        this.isReady = true;
      });
    }
  }

  updateWorkspace(account) {
    if (account && account.user.id === this.workspace?.user.id) {
      this.workspace.account = account;
      return;
    }
    this.workspace?.stopSyncing();
    this.workspace = account && new Workspace(this, account);
    if (this.workspace) {
      this.workspace.startSyncing();
      // No screen reads another user's keys, so a failure exposes nothing.
      this.removeOtherCaches(account.user.id).catch(() => {});
    }
  }

  /** Of a user whose session has expired, only the unsent work remains. */
  removeOtherCaches(userId) {
    return this.storage.createScope('users').removeValues(key => {
      const [ownerId, scopeName] = key.split('/');
      return ownerId !== userId && scopeName === 'cache';
    });
  }

  /** Removes the user's data from the device. An expired session keeps it instead. */
  async signOut() {
    const {workspace} = this;
    await this.session.signOut();
    await this.storage
      .createScope(`users/${workspace.user.id}`)
      .removeAllValues();
    await workspace.deleteQueuedImages();
  }
}
