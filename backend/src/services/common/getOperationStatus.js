import {and, eq} from 'drizzle-orm';
import {operations} from '../../models/operations.js';
import {matchCompany} from './records.js';

export async function getOperationStatus(context) {
  const operationCount = await context.db.$count(
    operations,
    and(
      matchCompany(context, operations),
      eq(operations.opId, context.query.opId),
    ),
  );
  return {isApplied: operationCount > 0};
}
