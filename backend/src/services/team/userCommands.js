import {and, eq} from 'drizzle-orm';
import {ApiError} from '../../errors/ApiError.js';
import {passwordResets} from '../../models/credentials.js';
import {users} from '../../models/users.js';
import {revokeUserAccess} from '../accounts/revokeUserAccess.js';
import {
  assertVersion,
  getRecord,
  matchCompany,
  updateRecord,
} from '../common/records.js';
import {lockCompany} from '../company/updateCompany.js';
import {incrementScopeVersions} from '../customers/customerScope.js';
import {revokePendingInvites} from './invites.js';
import {formatUser} from './userQueries.js';

function isActiveManager({active, role}) {
  return active && role === 'manager';
}

async function assertOtherManagerExists(context, manager) {
  const managerCount = await context.db.$count(
    users,
    and(
      matchCompany(context, users),
      eq(users.role, 'manager'),
      eq(users.active, true),
    ),
  );
  if (managerCount === 1) {
    throw new ApiError(
      'last_manager',
      `user ${manager.id} is the company's only active manager`,
    );
  }
}

// A former manager could regain access with any code that they have seen.
async function revokePendingCodes(context) {
  await revokePendingInvites(context);
  await context.db
    .delete(passwordResets)
    .where(matchCompany(context, passwordResets));
}

/** The company's lock keeps two managers from removing each other concurrently. */
async function updateUserAccess(context, changes, action) {
  await lockCompany(context);
  const user = await getRecord(context, users, context.params.id, {lock: true});
  assertVersion(formatUser(user, context.user), context.body.version);
  if (isActiveManager(user) && !isActiveManager({...user, ...changes})) {
    await assertOtherManagerExists(context, user);
    await revokePendingCodes(context);
  }

  if (changes.active === false) {
    await revokeUserAccess(context, user.id);
  }
  await incrementScopeVersions(context, [user.id]);
  const updatedUser = await updateRecord(context, users, user, changes, action);
  return formatUser(updatedUser, context.user);
}

export function changeUserRole(context) {
  return updateUserAccess(context, {role: context.body.role}, 'update');
}

export function deactivateUser(context) {
  return updateUserAccess(context, {active: false}, 'deactivate');
}

export function reactivateUser(context) {
  return updateUserAccess(context, {active: true}, 'reactivate');
}

export async function updateProfile(context) {
  const user = await getRecord(context, users, context.user.id, {lock: true});
  return formatUser(
    await updateRecord(context, users, user, context.body),
    user,
  );
}
