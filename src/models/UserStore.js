import {computed, makeObservable} from 'mobx';
import {ROLES} from '../constants/enums';
import {createUsersApi} from '../services/api/usersApi';
import {sortBy} from '../utils/collections';
import {normalizeSearchText} from '../utils/search';
import {RecordStore} from './RecordStore';

/** The server updates a user's `updatedAt` when their profile, role or company changes. */
async function refreshAccountIfChanged({user, session}, pulledUsers) {
  const pulledUser = pulledUsers.find(({id}) => id === user.id);
  if (pulledUser && pulledUser.updatedAt > user.updatedAt) {
    await session.refreshAccessToken();
  }
}

export class UserStore extends RecordStore {
  constructor(workspace) {
    const api = createUsersApi(workspace.client);

    async function listRecords(query) {
      const page = await api.listRecords(query);
      await refreshAccountIfChanged(workspace, page.items);
      return page;
    }

    super(workspace, {
      name: 'users',
      api: {...api, listRecords},
      readPermission: 'team.read',
    });
    makeObservable(this, {sortedRecords: computed});
  }

  /** Active users first, then by role and name. Each has a `searchKey`. */
  get sortedRecords() {
    return sortBy(
      this.records,
      ({active, role, displayName}) =>
        `${Number(!active)} ${ROLES.indexOf(role)} ${displayName}`,
    ).map(user => ({
      ...user,
      searchKey: normalizeSearchText(`${user.displayName} ${user.email ?? ''}`),
    }));
  }

  getActiveUsers(roles) {
    return this.sortedRecords.filter(
      user => user.active && roles.includes(user.role),
    );
  }

  isActiveInRole(userId, roles) {
    const user = this.getById(userId);
    return Boolean(user?.active) && roles.includes(user.role);
  }

  isSoleManager(user) {
    const managers = this.getActiveUsers(['manager']);
    return managers.length === 1 && managers[0].id === user.id;
  }

  getDisplayName(userId) {
    return this.getById(userId)?.displayName ?? '';
  }
}
