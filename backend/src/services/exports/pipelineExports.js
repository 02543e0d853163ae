import {and, desc, inArray} from 'drizzle-orm';
import {customers} from '../../models/customers.js';
import {opportunities} from '../../models/opportunities.js';
import {touchpoints} from '../../models/touchpoints.js';
import {getLocalDateTime} from '../../rules/dates.js';
import {
  followUpLayout,
  opportunityLayout,
  touchpointLayout,
} from '../../spreadsheets/layouts/pipelineLayouts.js';
import {matchCompany} from '../common/records.js';
import {
  getCustomerChildScope,
  getCustomerScope,
} from '../customers/customerScope.js';
import {createExportFile} from './createExportFile.js';
import {
  loadReferences,
  loadSelection,
  loadUserNamesById,
  matchInstantPeriod,
  selectInChunks,
  selectRows,
} from './exportQueries.js';

export async function exportOpportunities(context) {
  const rows = await loadSelection(
    context,
    opportunities,
    getCustomerChildScope(context, opportunities.customerId),
  );
  const customerById = await loadReferences(
    context,
    customers,
    rows,
    'customerId',
  );
  const userNamesById = await loadUserNamesById(context);
  const records = rows.map(opportunity => ({
    ...opportunity,
    customerName: customerById.get(opportunity.customerId).name,
    ownerName: userNamesById.get(opportunity.ownerId),
  }));
  return createExportFile(context, opportunityLayout, records);
}

export async function exportTouchpoints(context) {
  const rows = await selectRows(context, touchpoints, {
    conditions: [
      getCustomerChildScope(context, touchpoints.customerId),
      matchInstantPeriod(context, touchpoints.at),
    ],
    orderBy: [touchpoints.at],
  });
  const customerById = await loadReferences(
    context,
    customers,
    rows,
    'customerId',
  );
  const userNamesById = await loadUserNamesById(context);
  const records = rows.map(touchpoint => ({
    ...touchpoint,
    at: getLocalDateTime(touchpoint.at, context.company.timeZone),
    customerName: customerById.get(touchpoint.customerId).name,
    userName: userNamesById.get(touchpoint.userId),
  }));
  return createExportFile(context, touchpointLayout, records);
}

async function loadLatestNotesByCustomerId(context, customerIds) {
  const {customerId, notes, at, createdAt} = touchpoints;
  const rows = await selectInChunks(customerIds, chunk =>
    context.db
      .selectDistinctOn([customerId], {customerId, notes})
      .from(touchpoints)
      .where(
        and(matchCompany(context, touchpoints), inArray(customerId, chunk)),
      )
      .orderBy(customerId, desc(at), desc(createdAt)),
  );
  return new Map(rows.map(row => [row.customerId, row.notes]));
}

export async function exportFollowUps(context) {
  const rows = await loadSelection(
    context,
    customers,
    getCustomerScope(context),
  );
  const notesByCustomerId = await loadLatestNotesByCustomerId(
    context,
    context.body.ids,
  );
  const userNamesById = await loadUserNamesById(context);
  const records = rows.map(({lastTouchpointAt, ...customer}) => ({
    ...customer,
    lastTouchpointAt:
      lastTouchpointAt &&
      getLocalDateTime(lastTouchpointAt, context.company.timeZone),
    ownerName: userNamesById.get(customer.ownerId),
    notes: notesByCustomerId.get(customer.id),
  }));
  return createExportFile(context, followUpLayout, records);
}
