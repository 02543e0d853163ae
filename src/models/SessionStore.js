import {jwtDecode} from 'jwt-decode';
import {makeObservable, observable, observableStruct, runInAction} from 'mobx';
import {createAccountsApi} from '../services/api/accountsApi';
import {ApiClient} from '../services/api/ApiClient';
import {ApiError} from '../services/api/ApiError';
import {createSerialRunner} from '../services/sync/taskScheduling';

function createSignedOutError(userId) {
  return new ApiError('unauthenticated', `user ${userId} is signed out`, {
    status: 401,
  });
}

/** Who is signed in, and their tokens. */
export class SessionStore {
  /** `{user, company}`, or null while signed out. */
  account = null;
  /** The error code with which the server ended the last session. */
  endReason = null;

  accessToken = null;
  pendingRefresh = null;
  /** Keeps a refresh that is storing its tokens from undoing a sign-out. */
  runSerially = createSerialRunner();
  /** Keeps a refresh from sending or storing a token that a password change revokes. */
  runTokenRequest = createSerialRunner();

  constructor({storage, tokenStorage, settings}) {
    this.storage = storage;
    this.tokenStorage = tokenStorage;
    this.getServerUrl = () => settings.serverUrl;
    this.api = createAccountsApi(
      new ApiClient({
        getServerUrl: this.getServerUrl,
        headers: tokenStorage.isCookie
          ? {'Refresh-Token-Transport': 'cookie'}
          : {},
      }),
    );
    makeObservable(this, {account: observableStruct, endReason: observable});
  }

  /** A client that stops working when `userId` signs out, so it never acts as the next user. */
  createClient(userId) {
    const isCurrentUser = () => this.account?.user.id === userId;
    return new ApiClient({
      getServerUrl: this.getServerUrl,
      getAccessToken: () => (isCurrentUser() ? this.accessToken : null),
      refreshAccessToken: async () => {
        if (!isCurrentUser()) {
          throw createSignedOutError(userId);
        }
        return this.refreshAccessToken();
      },
    });
  }

  /** null also if the keychain is unreadable, as after restoring a backup. */
  readTokenIfAvailable() {
    return this.tokenStorage.readToken().catch(() => null);
  }

  /** Needs no connection: the access token is fetched by the first request. */
  async restoreSession() {
    const [account, refreshToken] = await Promise.all([
      this.storage.readValue('account'),
      this.readTokenIfAvailable(),
    ]);
    runInAction(() => {
      this.account = refreshToken ? account : null;
    });
  }

  async startSession({accessToken, refreshToken, user, company}) {
    const account = {
      user: {...user, role: jwtDecode(accessToken).role},
      company,
    };
    await this.tokenStorage.saveToken(refreshToken);
    await this.storage.writeValue('account', account);
    runInAction(() => {
      this.accessToken = accessToken;
      this.account = account;
      this.endReason = null;
    });
  }

  async endSession(endReason = null) {
    runInAction(() => {
      this.accessToken = null;
      this.account = null;
      this.endReason = endReason;
    });
    await this.tokenStorage.clearToken();
    await this.storage.removeValue('account');
  }

  async signIn(credentials) {
    await this.startSession(await this.api.signIn(credentials));
  }

  /** The server ends every session of the user, so this device starts the returned one. */
  changePassword(credentials) {
    return this.runTokenRequest(async () =>
      this.startSession(await this.api.changePassword(credentials)),
    );
  }

  async signOut() {
    const refreshToken = await this.readTokenIfAvailable();
    await this.runSerially(() => this.endSession());
    if (refreshToken) {
      // Signing out works offline; an unrevoked token is gone from the device.
      this.api.revokeSession(refreshToken).catch(() => {});
    }
  }

  /** Also updates the user's role and the company. Concurrent callers share one request. */
  refreshAccessToken() {
    this.pendingRefresh ??= this.runTokenRequest(() =>
      this.requestNewTokens(),
    ).finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  async requestNewTokens() {
    const userId = this.account?.user.id;
    try {
      const refreshToken = await this.tokenStorage.readToken();
      const session =
        refreshToken && (await this.api.refreshSession(refreshToken));
      await this.runSerially(() => {
        if (!session || session.user.id !== this.account?.user.id) {
          throw createSignedOutError(userId);
        }
        return this.startSession(session);
      });
      return session.accessToken;
    } catch (error) {
      if (error.status === 401 && this.account?.user.id === userId) {
        await this.endSession(error.code);
      }
      throw error;
    }
  }
}
