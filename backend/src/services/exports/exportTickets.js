import {batches} from '../../models/batches.js';
import {customers} from '../../models/customers.js';
import {products} from '../../models/products.js';
import {serviceTickets} from '../../models/serviceTickets.js';
import {getLocalDateTime} from '../../rules/dates.js';
import {ticketLayout} from '../../spreadsheets/layouts/ticketLayout.js';
import {getTicketScope} from '../tickets/ticketQueries.js';
import {createExportFile} from './createExportFile.js';
import {describeProduct} from './describeProduct.js';
import {
  loadReferences,
  loadSelection,
  loadUserNamesById,
} from './exportQueries.js';

export async function exportTickets(context) {
  const {timeZone} = context.company;
  const rows = await loadSelection(
    context,
    serviceTickets,
    getTicketScope(context),
  );
  const customerById = await loadReferences(
    context,
    customers,
    rows,
    'customerId',
  );
  const productById = await loadReferences(
    context,
    products,
    rows,
    'productId',
  );
  const batchById = await loadReferences(context, batches, rows, 'batchId');
  const userNamesById = await loadUserNamesById(context);
  const records = rows.map(ticket => {
    const {batchNo, serialNo} = batchById.get(ticket.batchId) ?? {};
    return {
      ...ticket,
      ...describeProduct(productById.get(ticket.productId)),
      batchNo,
      serialNo,
      customerName: customerById.get(ticket.customerId).name,
      assigneeName: userNamesById.get(ticket.assigneeId),
      createdAt: getLocalDateTime(ticket.createdAt, timeZone),
      closedAt: ticket.closedAt && getLocalDateTime(ticket.closedAt, timeZone),
    };
  });
  return createExportFile(context, ticketLayout, records);
}
