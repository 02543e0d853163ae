import {updateRows} from '../../database/insertRows.js';
import {products} from '../../models/products.js';
import {getUniqueValues} from '../../rules/collections.js';
import {productRowShape} from '../../schemas/importRows.js';
import {iterateWithYield} from '../../spreadsheets/iterateWithYield.js';
import {productLayout} from '../../spreadsheets/layouts/productLayout.js';
import {specialtyCell} from '../../spreadsheets/layouts/specialtyCell.js';
import {selectCertificatesInUse} from '../certificates/certificateQueries.js';
import {addAuditEntry} from '../common/audit.js';
import {
  CLASSIFICATION_FIELDS,
  selectLockedProductIds,
} from '../products/classificationLock.js';
import {buildProductSearchKey} from '../products/productCommands.js';
import {CertificatePlanner} from './CertificatePlanner.js';
import {
  getProductName,
  indexProductCertificates,
  lockProductsBySku,
  reportProductChecks,
} from './productLookups.js';
import {RecordPlan} from './RecordPlan.js';
import {readTableValues, registrationGroup} from './rowGroups.js';
import {runImport} from './runImport.js';
import {saveRecordPlans} from './saveRecordPlans.js';

function planProduct(row, previous) {
  const plan = new RecordPlan(row, previous);
  const values = readTableValues(products, row.values);
  if (
    previous &&
    values.specialty === specialtyCell.parse(previous.specialty)
  ) {
    values.specialty = previous.specialty;
  }
  plan.mergeValues(values);
  return plan;
}

/** Sets `plan.registration`, and `plan.needsLink` unless the product already has it. */
function planRegistration(plan, {planner, report, ownCertificates}) {
  const values = registrationGroup.readValues(plan.row.values);
  if (!values.number) {
    if (Object.keys(values).length > 0) {
      report.addError(plan.row, 'registrationNumber', 'required');
    }
    return;
  }
  plan.registration = planner.planCertificate({
    row: plan.row,
    group: registrationGroup,
    ownerId: plan.id,
    values: {type: 'registration', ...values},
    ownCertificates,
  });
  const {previous, renewed} = plan.registration;
  plan.needsLink = !ownCertificates.includes(previous ?? renewed);
}

function getChangedFields(plan) {
  return [
    ...plan.getChangedNames(),
    ...(plan.needsLink ? ['registrationNumber'] : []),
    ...(plan.registration
      ? registrationGroup.getChangedFields(plan.registration)
      : []),
  ];
}

/** Whether the plan replaces the product's link, or links it to a stored chain. */
function isRelinked({needsLink, previous, registration}) {
  return (
    needsLink &&
    Boolean(
      previous.certificateId || registration.previous || registration.renewed,
    )
  );
}

function getReclassifiedFields(plan) {
  return [
    ...plan
      .getChangedNames()
      .filter(name => CLASSIFICATION_FIELDS.includes(name)),
    ...(isRelinked(plan) ? ['registrationNumber'] : []),
  ];
}

async function checkClassificationLocks(context, plans, report) {
  const reclassifiedPlans = plans.filter(
    plan => !plan.isNew && getReclassifiedFields(plan).length > 0,
  );
  const lockedIds = await selectLockedProductIds(
    context,
    reclassifiedPlans.map(plan => plan.id),
  );
  for (const plan of reclassifiedPlans.filter(({id}) => lockedIds.has(id))) {
    for (const field of getReclassifiedFields(plan)) {
      report.addError(plan.row, field, 'classification_locked');
    }
  }
}

// Products and registrations refer to each other, so the link is written last.
async function linkRegistrations(context, plans) {
  for (const {id, previous, registration} of plans.filter(
    plan => !plan.isNew,
  )) {
    addAuditEntry(context, {
      table: products,
      recordId: id,
      action: 'update',
      previousValues: previous,
      values: {certificateId: registration.id},
    });
  }
  const links = plans.map(({id, previous, registration}) => ({
    id,
    certificateId: registration.id,
    version: (previous?.version ?? 0) + 1,
  }));
  await updateRows(context.db, products, context.company.id, links);
}

async function saveProducts(context, plans, planner) {
  const linkedPlans = plans.filter(plan => plan.needsLink);
  await saveRecordPlans(context, products, plans, buildProductSearchKey);
  await planner.saveCertificates();
  await linkRegistrations(context, linkedPlans);

  const relinkedIds = linkedPlans.flatMap(({previous, registration}) => [
    previous?.certificateId,
    registration.previous?.id,
  ]);
  await planner.refreshChains({
    ownerPlans: plans,
    relinkedIds: getUniqueValues(relinkedIds).filter(Boolean),
  });
}

async function planImport(context, rows, report) {
  const findProduct = await lockProductsBySku(context, rows);
  const storedCertificates = await selectCertificatesInUse(context, 'product');
  const getStoredCertificates = indexProductCertificates(storedCertificates);
  const planner = new CertificatePlanner(
    context,
    report,
    'product',
    storedCertificates,
  );

  const planBySku = new Map();
  for await (const row of iterateWithYield(rows)) {
    const previous = findProduct(row.values.sku);
    const {sku} = previous ?? row.values;
    if (planBySku.has(sku)) {
      report.addError(row, 'sku', 'duplicate_sku', planBySku.get(sku).row);
      continue;
    }
    const plan = planProduct(row, previous);
    const ownCertificates = previous ? getStoredCertificates(previous) : [];
    planRegistration(plan, {planner, report, ownCertificates});
    planBySku.set(sku, plan);
  }

  const plans = [...planBySku.values()];
  await checkClassificationLocks(context, plans, report);
  const getCertificates = indexProductCertificates(
    await planner.completePlans(),
  );
  for await (const plan of iterateWithYield(plans)) {
    const product = plan.getRecord();
    if (plan.needsLink) {
      product.certificateId = plan.registration.id;
    }
    report.addOutcome(plan.row, {
      name: getProductName(product),
      isNew: plan.isNew,
      changedFields: plan.isNew ? [] : getChangedFields(plan),
    });
    reportProductChecks(context, report, plan.row, {
      product,
      certificates: getCertificates(product),
    });
  }
  return () => saveProducts(context, plans, planner);
}

export function importProducts(context) {
  return runImport(context, {
    layout: productLayout,
    rowShape: productRowShape,
    planImport,
  });
}
