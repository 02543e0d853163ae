import {observable, runInAction} from 'mobx';
import {isSameJson} from '../../utils/collections';
import {isRefusal} from '../api/ApiError';
import {QueryStorage} from './QueryStorage';

const EMPTY_STATE = {data: undefined, error: null};

/** The last results of queries that the server computes, kept on the device. */
export class QueryCache {
  stateByKey = observable.map({}, {deep: false});
  latestRequestByKey = new Map();

  constructor(storage, sync) {
    this.storage = new QueryStorage(storage);
    this.sync = sync;
  }

  getState(key) {
    return this.stateByKey.get(key) ?? EMPTY_STATE;
  }

  setState(key, state) {
    runInAction(() => this.stateByKey.set(key, state));
  }

  async restoreResult(key) {
    const data = await this.storage.readResult(key).catch(() => null);
    if (!this.stateByKey.has(key)) {
      this.setState(key, {data: data ?? undefined, error: null});
    }
  }

  async fetchState({key, fetch}) {
    try {
      this.sync.assertOnline();
      return {data: await fetch(), error: null};
    } catch (error) {
      return {
        data: isRefusal(error) ? undefined : this.getState(key).data,
        error,
      };
    }
  }

  async storeResult(key, data, hasChanged) {
    const evictedKeys = await this.storage.markUsed(key);
    runInAction(() =>
      evictedKeys.forEach(evictedKey => this.stateByKey.delete(evictedKey)),
    );
    if (this.stateByKey.has(key) && hasChanged) {
      await this.storage.writeResult(key, data ?? null);
    }
  }

  /** Never rejects: a failure becomes the `error` of the query's state. */
  async refresh(query) {
    const {key} = query;
    if (!this.stateByKey.has(key)) {
      await this.restoreResult(key);
    }
    const request = this.fetchState(query);
    this.latestRequestByKey.set(key, request);
    const state = await request;
    const isLatest = () => this.latestRequestByKey.get(key) === request;
    const previousState = this.getState(key);
    const hasChanged = !isSameJson(state.data, previousState.data);
    if (isLatest()) {
      // Stored first, so what the user sees survives a restart, unless storing fails.
      await this.storeResult(key, state.data, hasChanged).catch(() => {});
    }
    if (isLatest()) {
      this.latestRequestByKey.delete(key);
      if (hasChanged || state.error !== previousState.error) {
        this.setState(key, state);
      }
    }
  }

  clearResults() {
    this.latestRequestByKey.clear();
    runInAction(() => this.stateByKey.clear());
    return this.storage.removeResults();
  }
}
