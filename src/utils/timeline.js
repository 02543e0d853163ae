import {parseISO} from 'date-fns/parseISO';
import {sortBy} from './collections';
import {getLocalDate} from './dates';

/** A payment that was recorded on a later day belongs on the day it was paid. */
function getPaymentTime({paidOn, createdAt}) {
  return getLocalDate(parseISO(createdAt)) === paidOn
    ? createdAt
    : parseISO(`${paidOn}T23:59`).toISOString();
}

/** Returns `{id, kind, at, record}` entries, newest first. */
export function buildTimeline({customer, touchpoints, orders, payments}) {
  const buildEntries = (kind, records, getTime) =>
    records.map((record, index) => ({
      id: `${kind}/${record.id ?? index}`,
      kind,
      at: getTime(record),
      record,
    }));

  const entries = [
    ...buildEntries('touchpoint', touchpoints, touchpoint => touchpoint.at),
    ...buildEntries('payment', payments, getPaymentTime),
    ...buildEntries('order', orders, order => order.createdAt),
    ...buildEntries('ownerChange', customer.ownerChanges, change => change.at),
    ...buildEntries('creation', [customer], () => customer.createdAt),
  ];
  return sortBy(entries, entry => entry.at, 'descending');
}
