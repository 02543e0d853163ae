import {createFieldError} from '../../errors/ApiError.js';
import {opportunities} from '../../models/opportunities.js';
import {getRecords, updateRecord} from '../common/records.js';
import {reassignCustomers} from '../customers/customerOwners.js';
import {reassignTickets} from '../tickets/ticketCommands.js';

function assertFieldPresent(body, fieldName) {
  if (!body[fieldName]) {
    throw createFieldError(
      fieldName,
      'required',
      `${fieldName} is required for the given record ids`,
    );
  }
}

async function reassignOpportunities(context, {opportunityIds, ownerId}) {
  const opportunityById = await getRecords(
    context,
    opportunities,
    opportunityIds,
    {lock: true},
  );
  for (const opportunity of opportunityById.values()) {
    await updateRecord(
      context,
      opportunities,
      opportunity,
      {ownerId},
      'reassign',
    );
  }
}

export async function handOverRecords(context) {
  const {body} = context;
  if (body.customerIds.length > 0 || body.opportunityIds.length > 0) {
    assertFieldPresent(body, 'ownerId');
    await reassignCustomers(context, body);
    await reassignOpportunities(context, body);
  }
  if (body.ticketIds.length > 0) {
    assertFieldPresent(body, 'assigneeId');
    await reassignTickets(context, body);
  }
}
