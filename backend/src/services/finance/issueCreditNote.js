import {creditNotes} from '../../models/payments.js';
import {insertRecord} from '../common/records.js';

/** Returns the changes that the caller passes to `saveOrder`. */
export async function issueCreditNote(
  context,
  order,
  {kind, amountFen, reason},
) {
  await insertRecord(context, creditNotes, {
    orderId: order.id,
    kind,
    amountFen,
    reason,
    issuedOn: context.today,
    userId: context.user.id,
  });
  return {creditNoteTotalFen: order.creditNoteTotalFen + amountFen};
}
