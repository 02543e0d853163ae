import {users} from '../../models/users.js';
import {hasPermission} from '../../rules/permissions.js';
import {listRecords, matchFields} from '../common/lists.js';
import {getRecord} from '../common/records.js';

export function formatUser({scopeVersion, tokenVersion, ...user}, reader) {
  const canReadEmail =
    user.id === reader.id || hasPermission(reader, 'team.write');
  return {...user, email: canReadEmail ? user.email : null};
}

export function listUsers(context) {
  const {role, active} = context.query;
  return listRecords(context, users, {
    conditions: [matchFields(users, {role, active})],
    formatRows: rows => rows.map(row => formatUser(row, context.user)),
  });
}

export async function getUser(context) {
  return formatUser(
    await getRecord(context, users, context.params.id),
    context.user,
  );
}
