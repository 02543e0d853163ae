import {and, desc, eq} from 'drizzle-orm';
import {customers} from '../../models/customers.js';
import {touchpoints} from '../../models/touchpoints.js';
import {
  assertCompletePosition,
  assertPastTime,
} from '../../rules/touchpoints.js';
import {
  assertVersion,
  insertRecord,
  matchCompany,
  updateDerivedValues,
  updateRecord,
} from '../common/records.js';
import {loadCustomer} from '../customers/customerQueries.js';
import {getTouchpoint} from './touchpointQueries.js';

/** Copies the latest touchpoint's time, type and follow-up to a locked customer. */
async function refreshLatestTouchpoint(context, customerId) {
  const [latest] = await context.db
    .select()
    .from(touchpoints)
    .where(
      and(
        matchCompany(context, touchpoints),
        eq(touchpoints.customerId, customerId),
      ),
    )
    .orderBy(
      desc(touchpoints.at),
      desc(touchpoints.createdAt),
      desc(touchpoints.updatedAt),
    )
    .limit(1);
  await updateDerivedValues(context, customers, customerId, {
    lastTouchpointAt: latest.at,
    lastTouchpointType: latest.type,
    nextFollowUp: latest.nextFollowUp,
  });
}

export async function createTouchpoint(context) {
  const {user, now, body} = context;
  const {customerId, at = now} = body;
  assertPastTime(at, now);
  assertCompletePosition(body);
  await loadCustomer(context, customerId, {lock: true});

  const touchpoint = await insertRecord(context, touchpoints, {
    ...body,
    at,
    userId: user.id,
  });
  await refreshLatestTouchpoint(context, customerId);
  return touchpoint;
}

export async function updateTouchpoint(context) {
  const {version, ...changes} = context.body;
  const touchpoint = await getTouchpoint(context, {lock: true});
  assertVersion(touchpoint, version);
  assertPastTime(changes.at ?? touchpoint.at, context.now);
  await loadCustomer(context, touchpoint.customerId, {lock: true});

  const updatedTouchpoint = await updateRecord(
    context,
    touchpoints,
    touchpoint,
    changes,
  );
  await refreshLatestTouchpoint(context, touchpoint.customerId);
  return updatedTouchpoint;
}
