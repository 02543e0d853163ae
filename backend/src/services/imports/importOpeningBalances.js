import {and, eq} from 'drizzle-orm';
import {updateRows} from '../../database/insertRows.js';
import {orders} from '../../models/orders.js';
import {groupBy, sumBy} from '../../rules/collections.js';
import {addDays} from '../../rules/dates.js';
import {openingBalanceRowShape} from '../../schemas/importRows.js';
import {iterateWithYield} from '../../spreadsheets/iterateWithYield.js';
import {openingBalanceLayout} from '../../spreadsheets/layouts/openingLayouts.js';
import {allocateDocumentNos} from '../common/documentNumbers.js';
import {matchCompany} from '../common/records.js';
import {
  getCounterpartyProfile,
  getCounterpartyTable,
} from '../orders/counterparties.js';
import {lockCounterparties, narrowCandidates} from './matchCounterparties.js';
import {matchOpeningBalances} from './matchOpeningBalances.js';
import {RecordPlan} from './RecordPlan.js';
import {runImport} from './runImport.js';
import {saveRecordPlans} from './saveRecordPlans.js';

const ORDER_NO_PREFIX = 'OB';

const LEDGERS = [
  {
    kind: 'sales',
    amountField: 'receivableFen',
    idField: 'customerId',
    unknownCode: 'unknown_customer',
  },
  {
    kind: 'purchase',
    amountField: 'payableFen',
    idField: 'partnerId',
    unknownCode: 'unknown_supplier',
  },
];

function findMatchError(matches, {unknownCode}) {
  if (matches.length !== 1) {
    return matches.length === 0 ? unknownCode : 'ambiguous_name';
  }
  return matches[0].archivedAt ? 'record_archived' : null;
}

function getCounterpartyIds(storedOrders) {
  return new Set(storedOrders.map(order => order.counterpartyId));
}

/** Returns `{row, counterparty, values}` for each row with an amount in `ledger`. */
async function collectEntries(context, rows, report, {ledger, storedOrders}) {
  const ledgerRows = rows.filter(row => ledger.amountField in row.values);
  const storedCounterpartyIds = getCounterpartyIds(storedOrders);
  const table = getCounterpartyTable(ledger.kind);
  const findCandidates = await lockCounterparties(context, table, ledgerRows);

  const entries = [];
  const rowByKey = new Map();
  for await (const row of iterateWithYield(ledgerRows)) {
    const matches = narrowCandidates(findCandidates(row), [
      record => !record.archivedAt,
    ]);
    const totalFen = row.values[ledger.amountField];
    // Accounting software also writes 0 in a supplier's receivable column.
    if (
      totalFen === 0 &&
      !matches.some(({id}) => storedCounterpartyIds.has(id))
    ) {
      continue;
    }
    const errorCode = findMatchError(matches, ledger);
    if (errorCode) {
      report.addError(row, 'name', errorCode);
      continue;
    }
    const [counterparty] = matches;
    const {invoiceNo = '', dueOn, notes} = row.values;
    const values = {totalFen, invoiceNo, dueOn, notes};
    const key = JSON.stringify([counterparty.id, values]);
    if (totalFen > 0 && rowByKey.has(key)) {
      report.addError(row, 'name', 'duplicate_row', rowByKey.get(key));
    } else {
      rowByKey.set(key, row);
      entries.push({row, counterparty, values});
    }
  }
  return entries;
}

function lockOpeningOrders(context) {
  return context.db
    .select()
    .from(orders)
    .where(
      and(matchCompany(context, orders), eq(orders.isOpeningBalance, true)),
    )
    .orderBy(orders.id)
    .for('no key update');
}

function planOrder(
  {user, now, today},
  {row, counterparty, values},
  previous,
  ledger,
) {
  const plan = Object.assign(new RecordPlan(row, previous), {counterparty});
  plan.mergeValues({...values, invoiceNo: values.invoiceNo || undefined});
  if (plan.getChangedNames().includes('totalFen')) {
    plan.mergeValues({fulfilledFen: values.totalFen});
  }
  if (plan.isNew) {
    plan.mergeValues({
      kind: ledger.kind,
      [ledger.idField]: counterparty.id,
      counterparty: getCounterpartyProfile(counterparty),
      isOpeningBalance: true,
      status: 'fulfilled',
      dueOn: values.dueOn ?? addDays(today, counterparty.paymentTermDays),
      createdBy: user.id,
      approvedBy: user.id,
      approvedAt: now.toISOString(),
      approvedOn: today,
    });
  }
  return plan;
}

function reportOrder(plan, report, {amountField}) {
  const {row, previous, isNew, counterparty, values} = plan;
  const changedFields = plan
    .getChangedNames()
    .map(name => (name.endsWith('Fen') ? amountField : name));
  const isPartlySettled = previous && previous.balanceFen !== previous.totalFen;
  if (isPartlySettled && changedFields.includes(amountField)) {
    report.addError(row, amountField, 'balance_has_payments');
  }
  report.addOutcome(row, {
    name: counterparty.name,
    amountFen: values.totalFen,
    isNew,
    changedFields,
  });
}

async function planLedger(context, rows, report, {ledger, storedOrders}) {
  const entries = await collectEntries(context, rows, report, {
    ledger,
    storedOrders,
  });
  const {orderByEntry, unmatchedOrders} = matchOpeningBalances(
    entries,
    storedOrders,
  );
  const unmatchedCounterpartyIds = getCounterpartyIds(
    unmatchedOrders.filter(order => order.totalFen > 0),
  );

  const plans = [];
  for await (const entry of iterateWithYield(entries)) {
    const {row, counterparty, values} = entry;
    const previous = orderByEntry.get(entry);
    if (previous || values.totalFen > 0) {
      const plan = planOrder(context, entry, previous, ledger);
      reportOrder(plan, report, ledger);
      plans.push(plan);
    } else if (
      !values.invoiceNo &&
      unmatchedCounterpartyIds.has(counterparty.id)
    ) {
      // The zero does not say which invoice it corrects.
      report.addError(row, 'invoiceNo', 'required');
    }
  }
  return plans;
}

async function saveLedger(context, {kind, idField}, plans) {
  const newPlans = plans.filter(plan => plan.isNew);
  const orderNos = await allocateDocumentNos(
    context,
    ORDER_NO_PREFIX,
    newPlans.length,
  );
  newPlans.forEach((plan, index) =>
    plan.mergeValues({orderNo: orderNos[index]}),
  );

  const plansByCounterpartyId = groupBy(plans, plan => plan.counterparty.id);
  await saveRecordPlans(context, orders, plans, order => {
    const [{counterparty}] = plansByCounterpartyId.get(order[idField]);
    return `${order.orderNo.toLowerCase()} ${counterparty.searchKey}`;
  });

  const balances = [...plansByCounterpartyId].flatMap(([id, group]) => {
    const deltaFen = sumBy(
      group,
      ({values, previous}) => values.totalFen - (previous?.totalFen ?? 0),
    );
    return deltaFen === 0
      ? []
      : [{id, balanceFen: group[0].counterparty.balanceFen + deltaFen}];
  });
  await updateRows(
    context.db,
    getCounterpartyTable(kind),
    context.company.id,
    balances,
  );
}

async function planImport(context, rows, report) {
  if (!LEDGERS.some(ledger => report.getColumnName(ledger.amountField))) {
    report.addMissingColumn('receivableFen');
  }

  const storedOrders = await lockOpeningOrders(context);
  const plansByLedger = new Map();
  for (const ledger of LEDGERS) {
    const plans = await planLedger(context, rows, report, {
      ledger,
      storedOrders: storedOrders.filter(order => order.kind === ledger.kind),
    });
    plansByLedger.set(ledger, plans);
  }
  const plannedRows = new Set(
    [...plansByLedger.values()].flat().map(plan => plan.row),
  );
  for (const row of rows.filter(candidate => !plannedRows.has(candidate))) {
    report.addUnchanged(row);
  }

  return async function saveOpeningBalances() {
    for (const [ledger, plans] of plansByLedger) {
      await saveLedger(context, ledger, plans);
    }
  };
}

export function importOpeningBalances(context) {
  return runImport(context, {
    layout: openingBalanceLayout,
    rowShape: openingBalanceRowShape,
    planImport,
  });
}
