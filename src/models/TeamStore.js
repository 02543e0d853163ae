import {ApiError} from '../services/api/ApiError';
import {createTeamApi} from '../services/api/teamApi';
import {HandOverStore} from './HandOverStore';

/** Actions on invites, accounts and the company. All of them need a connection. */
export class TeamStore {
  constructor(workspace) {
    this.workspace = workspace;
    this.sync = workspace.sync;
    this.api = createTeamApi(workspace.client);
    this.handOver = new HandOverStore(workspace, this.api);
  }

  getInvitesQuery() {
    return {key: 'invites', fetch: () => this.fetchUsableInvites()};
  }

  async fetchUsableInvites() {
    const {items} = await this.api.listPendingInvites();
    return items.filter(invite => invite.code !== null);
  }

  async runInviteAction(actionName, fields, sendBody) {
    try {
      return await this.sync.runAction(actionName, fields, sendBody);
    } finally {
      this.workspace.queries.refresh(this.getInvitesQuery());
    }
  }

  createInvite(role) {
    return this.runInviteAction('invites', {role}, this.api.createInvite);
  }

  revokeInvite({id}) {
    return this.runInviteAction(`${id}/revoke`, {}, body =>
      this.api.revokeInvite(id, body),
    );
  }

  issueResetCode({id}) {
    return this.sync.runAction(`${id}/reset-code`, {}, body =>
      this.api.issueResetCode(id, body),
    );
  }

  async changeRole({id, version}, role) {
    const {users} = this.workspace;
    const user = await this.sync.runAction(
      `${id}/role`,
      {role, version},
      body => users.api.updateRecord(id, body),
    );
    users.cache.putRecords([user]);
  }

  async updateProfile(fields) {
    await this.sync.runAction('profile', fields, this.api.updateProfile);
    await this.sync.syncNow();
  }

  async updateCompany(fields) {
    const {version} = this.workspace.company;
    await this.sync.runAction(
      'company',
      {...fields, version},
      this.api.updateCompany,
    );
    await this.sync.syncNow();
  }

  async changePassword(passwords) {
    const {session, user} = this.workspace;
    this.sync.assertOnline();
    try {
      await session.changePassword({email: user.email, ...passwords});
    } catch (error) {
      if (error.code !== 'invalid_credentials') {
        throw error;
      }
      throw new ApiError('validation_failed', 'currentPassword is incorrect', {
        details: {fields: {currentPassword: 'wrong_password'}},
      });
    }
  }
}
