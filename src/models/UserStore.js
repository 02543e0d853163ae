import {createUsersApi} from '../services/api/usersApi';
import {RecordStore} from './RecordStore';

export class UserStore extends RecordStore {
  constructor(workspace) {
    super(workspace, {
      name: 'users',
      api: createUsersApi(workspace.client),
      readPermission: 'team.read',
    });
  }

  getActiveUsers(roles) {
    return this.records.filter(
      user => user.active && roles.includes(user.role),
    );
  }

  getDisplayName(userId) {
    return this.getById(userId)?.displayName ?? '';
  }
}
