import {randomUUID} from 'node:crypto';
import {PERMISSIONS_BY_ROLE} from './contract';
import {Refusal} from './Refusal';

export const PASSWORD = 'correct horse battery';

function createUnsignedToken({id, companyId, role}) {
  const encodePart = part =>
    Buffer.from(JSON.stringify(part)).toString('base64url');
  const claims = {sub: id, companyId, role, jti: randomUUID()};
  return `${encodePart({alg: 'none'})}.${encodePart(claims)}.`;
}

export class Accounts {
  passwordByEmail = new Map();
  userIdByAccessToken = new Map();
  userIdByRefreshToken = new Map();

  constructor(records, company) {
    this.records = records;
    this.company = company;
  }

  addUser({role = 'manager', password = PASSWORD, ...fields} = {}) {
    const user = this.records.insertRecord('users', {
      displayName: 'Chen Jing',
      email: `${randomUUID()}@example.com`,
      role,
      active: true,
      ...fields,
    });
    this.passwordByEmail.set(user.email, password);
    return user;
  }

  issueSession(user) {
    const accessToken = createUnsignedToken(user);
    const refreshToken = randomUUID();
    this.userIdByAccessToken.set(accessToken, user.id);
    this.userIdByRefreshToken.set(refreshToken, user.id);
    return {
      accessToken,
      refreshToken,
      user: {...user, permissions: PERMISSIONS_BY_ROLE[user.role]},
      company: {...this.company},
    };
  }

  getActiveUser(userId) {
    if (!userId) {
      throw new Refusal(401, 'unauthenticated');
    }
    const user = this.records.getRecord('users', userId);
    if (!user.active) {
      throw new Refusal(401, 'account_deactivated');
    }
    return user;
  }

  authorizeUser(accessToken, roles) {
    const user = this.getActiveUser(this.userIdByAccessToken.get(accessToken));
    if (!roles.includes(user.role)) {
      throw new Refusal(403, 'forbidden');
    }
    return user;
  }

  registerCompany({companyName, licenceNo, ...userFields}) {
    if (this.passwordByEmail.has(userFields.email)) {
      const fields = {email: 'duplicate_email'};
      throw new Refusal(409, 'duplicate_email', {fields});
    }
    Object.assign(this.company, {name: companyName, licenceNo});
    return this.issueSession(this.addUser(userFields));
  }

  signIn({email, password}) {
    if (this.passwordByEmail.get(email) !== password) {
      throw new Refusal(401, 'invalid_credentials');
    }
    const {id} = this.records
      .getRecords('users')
      .find(user => user.email === email);
    return this.issueSession(this.getActiveUser(id));
  }

  refreshSession({refreshToken}) {
    const userId = this.userIdByRefreshToken.get(refreshToken);
    return this.issueSession(this.getActiveUser(userId));
  }

  revokeSession({refreshToken}) {
    this.userIdByRefreshToken.delete(refreshToken);
  }

  expireAccessTokens() {
    this.userIdByAccessToken.clear();
  }

  expireSessions() {
    this.expireAccessTokens();
    this.userIdByRefreshToken.clear();
  }
}
