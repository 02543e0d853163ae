import {createHash} from 'node:crypto';
import {eq, sql} from 'drizzle-orm';
import {prepareStatement} from '../../database/statements.js';
import {waitForAll} from '../../database/waitForAll.js';
import {ApiError} from '../../errors/ApiError.js';
import {operations} from '../../models/operations.js';
import {saveAuditEntries} from './audit.js';
import {COMPANY_ID, prepareLookup} from './records.js';

const OP_ID = sql.placeholder('opId');

const insertOperation = prepareStatement(sql`
  insert into ${operations} (company_id, op_id, request_hash, created_at)
  values (${COMPANY_ID}, ${OP_ID}, ${sql.placeholder('requestHash')}, ${sql.placeholder('now')})
  on conflict do nothing
  returning op_id`);

const selectOperation = prepareLookup(operations, eq(operations.opId, OP_ID));

const storeResponse = prepareStatement(sql`
  update ${operations} set response = ${sql.placeholder('responseJson')}
  where company_id = ${COMPANY_ID} and op_id = ${OP_ID}`);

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

  const insertedRows = await insertOperation(db, {
    ...key,
    requestHash,
    now: now.toISOString(),
  });
  if (insertedRows.length === 0) {
    const [operation] = await selectOperation(context, {opId});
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
    storeResponse(db, {...key, responseJson: JSON.stringify(response)}),
    saveAuditEntries(context),
  ]);
  return response;
}
