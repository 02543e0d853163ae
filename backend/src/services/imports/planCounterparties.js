import {and} from 'drizzle-orm';
import {orders} from '../../models/orders.js';
import {groupBy, indexById} from '../../rules/collections.js';
import {buildSearchKey} from '../../rules/searchKey.js';
import {normalizeName} from '../../spreadsheets/cellText.js';
import {iterateWithYield} from '../../spreadsheets/iterateWithYield.js';
import {selectCertificatesInUse} from '../certificates/certificateQueries.js';
import {getRecords, matchCompany, matchIds} from '../common/records.js';
import {copyProfileToOrders} from '../orders/counterparties.js';
import {CertificatePlanner} from './CertificatePlanner.js';
import {
  getCounterpartyChecks,
  readCertificates,
} from './counterpartyCertificates.js';
import {lockCounterparties, narrowCandidates} from './matchCounterparties.js';
import {hasSameValues, RecordPlan} from './RecordPlan.js';
import {readTableValues} from './rowGroups.js';
import {saveRecordPlans} from './saveRecordPlans.js';

/** Returns `{previous}`, which is undefined for a new record, or `{errorCode}`. */
function chooseRecord(candidates, values, isWritable) {
  const matches = narrowCandidates(candidates, [
    isWritable,
    record => hasSameValues(record, values),
    record => !record.archivedAt,
    record => record.socialCreditCode === values.socialCreditCode,
  ]);
  const [previous] = matches;
  if (previous && !isWritable(previous)) {
    return {errorCode: 'other_owner'};
  }
  return matches.length > 1 ? {errorCode: 'ambiguous_name'} : {previous};
}

/** Rows with the same name describe one record, and become its `plan.rows`. */
async function planProfiles(
  context,
  rows,
  report,
  {table, isWritable = () => true},
) {
  const findCandidates = await lockCounterparties(context, table, rows);
  const planByKey = new Map();
  for await (const row of iterateWithYield(rows)) {
    const values = readTableValues(table, row.values);
    const {previous, errorCode} = chooseRecord(
      findCandidates(row),
      values,
      isWritable,
    );
    if (errorCode) {
      report.addError(row, 'name', errorCode);
      continue;
    }
    const key = previous?.id ?? normalizeName(values.name);
    if (!planByKey.has(key)) {
      const newPlan = new RecordPlan(row, previous);
      planByKey.set(key, Object.assign(newPlan, {rows: [], relatedFields: []}));
    }
    const plan = planByKey.get(key);
    plan.rows.push(row);
    for (const name of plan.mergeValues(values)) {
      report.addError(row, name, 'conflicting_value', plan.row);
    }
  }
  return [...planByKey.values()];
}

async function planCertificates(context, plans, report, ownerType) {
  const planner = new CertificatePlanner(
    context,
    report,
    ownerType,
    await selectCertificatesInUse(context, ownerType),
  );
  for await (const plan of iterateWithYield(plans)) {
    for (const row of plan.rows) {
      for (const {group, values} of readCertificates(
        row,
        plan.getRecord(),
        report,
      )) {
        const certificatePlan = planner.planCertificate({
          row,
          group,
          values,
          ownerId: plan.id,
        });
        plan.relatedFields.push(...group.getChangedFields(certificatePlan));
      }
    }
  }
  return planner;
}

async function copyProfilesToOrders(context, table, plans) {
  const planById = indexById(
    plans.filter(plan => !plan.isNew && plan.hasChanges()),
  );
  const tradedRows = await context.db
    .selectDistinct({id: orders.counterpartyId})
    .from(orders)
    .where(
      and(
        matchCompany(context, orders),
        matchIds(orders.counterpartyId, [...planById.keys()]),
      ),
    );
  const recordById = await getRecords(
    context,
    table,
    tradedRows.map(({id}) => id),
  );
  for (const [id, record] of recordById) {
    await copyProfileToOrders(context, planById.get(id).previous, record);
  }
}

/**
 * Plans customers or partners with their certificates, and returns the function
 * that saves them. `planRelated(context, plans, report)` does the same for other
 * related records, and adds the fields that it changes to `plan.relatedFields`.
 */
export async function planCounterparties(context, rows, report, options) {
  const {table, ownerType, planRelated} = options;
  const plans = await planProfiles(context, rows, report, options);
  const saveRelated = await planRelated?.(context, plans, report);
  const planner = await planCertificates(context, plans, report, ownerType);

  const certificatesByOwnerId = groupBy(
    await planner.completePlans(),
    ({ownerId}) => ownerId,
  );
  for await (const plan of iterateWithYield(plans)) {
    const {id, row, isNew, relatedFields} = plan;
    const {name} = plan.getRecord();
    const changedFields = [...plan.getChangedNames(), ...relatedFields];
    const checks = getCounterpartyChecks(
      certificatesByOwnerId.get(id) ?? [],
      ownerType,
      context.today,
    );
    report.addOutcome(row, {name, isNew, changedFields});
    report.addTradeChecks(row, {recordType: ownerType, id, name, checks});
  }

  return async function saveCounterparties() {
    await saveRecordPlans(context, table, plans, ({name}) =>
      buildSearchKey(name),
    );
    await copyProfilesToOrders(context, table, plans);
    await planner.saveCertificates();
    await planner.refreshChains({ownerPlans: plans});
    await saveRelated?.();
  };
}
