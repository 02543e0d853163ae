import {createHash} from 'node:crypto';
import {and, eq, sql} from 'drizzle-orm';
import {prepareQuery} from '../../database/prepareQuery.js';
import {waitForAll} from '../../database/waitForAll.js';
import {ApiError} from '../../errors/ApiError.js';
import {operations} from '../../models/operations.js';
import {saveAuditEntries} from './audit.js';

const matchesKey = and(
  eq(operations.companyId, sql.placeholder('companyId')),
  eq(operations.opId, sql.placeholder('opId')),
);

const insertOperation = prepareQuery('insert_operation', db =>
  db
    .insert(operations)
    .values({
      companyId: sql.placeholder('companyId'),
      opId: sql.placeholder('opId'),
      requestHash: sql.placeholder('requestHash'),
      createdAt: sql.placeholder('now'),
    })
    .onConflictDoNothing(),
);

const selectOperation = prepareQuery('select_operation', db =>
  db.select().from(operations).where(matchesKey),
);

const storeResponse = prepareQuery('store_operation_response', db =>
  db
    .update(operations)
    .set({response: sql.placeholder('response')})
    .where(matchesKey),
);

function hashRequest({user, params, query, body, file}, route) {
  return createHash('sha256')
    .update(
      JSON.stringify([user.id, route.method, route.path, params, query, body]),
    )
    .update(file?.buffer ?? '')
    .digest('base64');
}

/**
 * Runs `route.handler`, or returns the stored response if `opId` has already
 * committed. A concurrent duplicate waits on the insert until the first ends.
 */
export async function runOperationOnce(context, opId, route) {
  const {db, company, now} = context;
  const key = {companyId: company.id, opId};
  const requestHash = hashRequest(context, route);

  const {rowCount} = await insertOperation(db, {...key, requestHash, now});
  if (rowCount === 0) {
    const [operation] = await selectOperation(db, key);
    if (operation.requestHash !== requestHash) {
      throw new ApiError(
        'op_id_reused',
        `opId ${opId} was used for a different request`,
        {opId},
      );
    }
    return operation.response;
  }

  const response = await route.handler(context);
  await waitForAll([
    storeResponse(db, {...key, response}),
    saveAuditEntries(context),
  ]);
  return response;
}
