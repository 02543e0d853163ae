import {randomUUID} from 'node:crypto';
import {and, gt, isNull} from 'drizzle-orm';
import {ApiError} from '../../errors/ApiError.js';
import {invites} from '../../models/invites.js';
import {MS_PER_DAY} from '../../rules/dates.js';
import {deriveCode, hashCode} from '../accounts/oneTimeCodes.js';
import {addAuditEntry} from '../common/audit.js';
import {listRecords, matchFields, matchFlag} from '../common/lists.js';
import {getRecord, matchCompany, updateRecord} from '../common/records.js';

const INVITE_LIFETIME_MS = 7 * MS_PER_DAY;

export function matchPendingInvites(now) {
  return and(
    isNull(invites.usedBy),
    isNull(invites.revokedAt),
    gt(invites.expiresAt, now),
  );
}

function formatInvite(context, {codeHash, ...invite}) {
  const code = deriveCode(context, invite.id);
  const isPending =
    !invite.usedBy &&
    !invite.revokedAt &&
    new Date(invite.expiresAt) > context.now;
  // The hashes differ after a change of JWT_SECRET.
  const isUsable = isPending && hashCode(context, code) === codeHash;
  return {...invite, code: isUsable ? code : null};
}

export function listInvites(context) {
  const {role, isPending} = context.query;
  return listRecords(context, invites, {
    conditions: [
      matchFields(invites, {role}),
      matchFlag(isPending, matchPendingInvites(context.now)),
    ],
    formatRows: rows => rows.map(row => formatInvite(context, row)),
  });
}

export async function getInvite(context) {
  return formatInvite(
    context,
    await getRecord(context, invites, context.params.id),
  );
}

export async function createInvite(context) {
  const {db, company, now} = context;
  const {id = randomUUID(), role} = context.body;
  const values = {
    role,
    expiresAt: new Date(now.getTime() + INVITE_LIFETIME_MS),
  };
  const [{codeHash, ...invite}] = await db
    .insert(invites)
    .values({
      ...values,
      companyId: company.id,
      id,
      codeHash: hashCode(context, deriveCode(context, id)),
      createdAt: now,
    })
    .returning();
  addAuditEntry(context, {
    table: invites,
    recordId: id,
    action: 'create',
    values,
  });
  return invite;
}

export function addInviteCode(context, invite) {
  return {...invite, code: deriveCode(context, invite.id)};
}

function markRevoked(context, invite) {
  const revokedAt = invite.revokedAt ?? context.now;
  return updateRecord(context, invites, invite, {revokedAt}, 'revoke');
}

export async function revokeInvite(context) {
  const invite = await getRecord(context, invites, context.params.id, {
    lock: true,
  });
  if (invite.usedBy) {
    throw new ApiError(
      'invite_used',
      `invite ${invite.id} was used by user ${invite.usedBy}`,
    );
  }
  return formatInvite(context, await markRevoked(context, invite));
}

export async function revokePendingInvites(context) {
  const pendingInvites = await context.db
    .select()
    .from(invites)
    .where(
      and(matchCompany(context, invites), matchPendingInvites(context.now)),
    )
    .for('no key update');
  for (const invite of pendingInvites) {
    await markRevoked(context, invite);
  }
}
