import {ApiError} from '../errors/ApiError.js';
import {sumBy} from './collections.js';
import {CREDIT_NOTE_KINDS, PAYMENT_KINDS} from './enums.js';

const MAX_ENTRY_COUNT = 2000;
const CHARGE_KINDS = ['order', 'opening_balance'];

export const STATEMENT_ENTRY_KINDS = [
  ...CHARGE_KINDS,
  ...CREDIT_NOTE_KINDS,
  ...PAYMENT_KINDS,
];

/**
 * `ledger` holds every entry up to the end of the period, oldest first. A
 * positive `amountFen` increases the balance.
 */
export function buildStatement(ledger, startOn) {
  const periodEntries = ledger.filter(entry => entry.postedOn >= startOn);
  if (periodEntries.length > MAX_ENTRY_COUNT) {
    throw new ApiError(
      'statement_too_long',
      `entryCount ${periodEntries.length} exceeds maxEntryCount ${MAX_ENTRY_COUNT}`,
      {maxEntryCount: MAX_ENTRY_COUNT},
    );
  }

  const openingBalanceFen = sumBy(
    ledger.filter(entry => entry.postedOn < startOn),
    entry => entry.amountFen,
  );
  let balanceFen = openingBalanceFen;
  const entries = periodEntries.map(entry => {
    balanceFen += entry.amountFen;
    return {...entry, balanceFen};
  });
  const getEntries = kinds =>
    entries.filter(entry => kinds.includes(entry.kind));

  return {
    openingBalanceFen,
    chargedFen: sumBy(getEntries(CHARGE_KINDS), entry => entry.amountFen),
    creditedFen: sumBy(
      getEntries(CREDIT_NOTE_KINDS),
      entry => -entry.amountFen,
    ),
    paidFen: sumBy(getEntries(PAYMENT_KINDS), entry => -entry.amountFen),
    closingBalanceFen: balanceFen,
    entries,
  };
}
