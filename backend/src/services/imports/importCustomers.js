import {and, isNull} from 'drizzle-orm';
import {contacts} from '../../models/contacts.js';
import {customers} from '../../models/customers.js';
import {users} from '../../models/users.js';
import {groupBy} from '../../rules/collections.js';
import {
  canOwnCustomers,
  hasPermission,
  isLimitedToOwnCustomers,
} from '../../rules/permissions.js';
import {customerRowShape} from '../../schemas/importRows.js';
import {normalizeName} from '../../spreadsheets/cellText.js';
import {iterateWithYield} from '../../spreadsheets/iterateWithYield.js';
import {customerLayout} from '../../spreadsheets/layouts/counterpartyLayouts.js';
import {matchCompany, matchIds} from '../common/records.js';
import {buildContactSearchKey} from '../contacts/contactCommands.js';
import {reassignCustomers} from '../customers/customerOwners.js';
import {narrowCandidates} from './matchCounterparties.js';
import {planCounterparties} from './planCounterparties.js';
import {hasSameValues, RecordPlan} from './RecordPlan.js';
import {contactGroup} from './rowGroups.js';
import {runImport} from './runImport.js';
import {saveRecordPlans} from './saveRecordPlans.js';

/** Returns `findUsers(text)`, for an e-mail address or a display name. */
async function indexUsers(context) {
  const team = await context.db
    .select()
    .from(users)
    .where(matchCompany(context, users));
  const byEmail = groupBy(team, user => normalizeName(user.email));
  const byName = groupBy(team, user => normalizeName(user.displayName));
  return text =>
    byEmail.get(normalizeName(text)) ?? byName.get(normalizeName(text)) ?? [];
}

/** Returns the id of the owner that the file gives the customer instead of `currentOwnerId`. */
function findNewOwnerId({user}, plan, {currentOwnerId, findUsers, report}) {
  const row = plan.rows.find(({values}) => values.owner);
  const namedUsers = row ? findUsers(row.values.owner) : [];
  if (!row || namedUsers.some(({id}) => id === currentOwnerId)) {
    return undefined;
  }
  if (!hasPermission(user, 'customers.reassign')) {
    report.addError(row, 'owner', 'other_owner');
    return undefined;
  }
  const owners = namedUsers.filter(canOwnCustomers);
  // Not an error: a new company imports its customers before its team has joined.
  if (owners.length !== 1) {
    report.addWarning(row, 'owner', 'unknown_owner');
    return undefined;
  }
  return owners[0].id;
}

/** Sets the owner of new customers, and returns `{id, ownerId}` for those that move. */
async function planOwners(context, plans, report) {
  const findUsers = await indexUsers(context);
  const reassignments = [];
  for await (const plan of iterateWithYield(plans)) {
    const currentOwnerId = plan.isNew ? context.user.id : plan.previous.ownerId;
    const ownerId = findNewOwnerId(context, plan, {
      currentOwnerId,
      findUsers,
      report,
    });
    if (plan.isNew) {
      plan.mergeValues({ownerId: ownerId ?? currentOwnerId});
    } else if (ownerId) {
      plan.relatedFields.push('owner');
      reassignments.push({id: plan.id, ownerId});
    }
  }
  return reassignments;
}

/** A list with one phone column means it for both the customer and its contact. */
function completePhones(row, report) {
  const {contactPhone, ...values} = row.values;
  if (values.contactName && !report.getColumnName('contactPhone')) {
    return {...row, defaultContactPhone: values.phone};
  }
  if (contactPhone && !values.contactName && !values.phone) {
    return {...row, values: {...values, phone: contactPhone}};
  }
  return row;
}

function planCustomerContacts(customerPlan, storedContacts, report) {
  const planByKey = new Map();
  for (const row of customerPlan.rows) {
    const values = contactGroup.readValues(row.values);
    if (!values.name) {
      if (Object.keys(values).length > 0) {
        report.addError(row, 'contactName', 'required');
      }
      continue;
    }
    const name = normalizeName(values.name);
    const [previous] = narrowCandidates(
      storedContacts.filter(contact => normalizeName(contact.name) === name),
      [
        contact => hasSameValues(contact, values),
        contact => contact.phone === values.phone,
      ],
    );
    // Two contacts may both be called 王主任.
    const key = previous?.id ?? `${name} ${values.phone}`;
    const plan = planByKey.get(key) ?? new RecordPlan(row, previous);
    planByKey.set(key, plan);
    const phone = plan.getRecord().phone ? undefined : row.defaultContactPhone;
    const conflictingNames = plan.mergeValues({
      phone,
      ...values,
      customerId: customerPlan.id,
    });
    for (const conflictingName of conflictingNames) {
      const field = contactGroup.fieldByName[conflictingName];
      report.addError(row, field, 'conflicting_value', plan.row);
    }
    customerPlan.relatedFields.push(...contactGroup.getChangedFields(plan));
  }
  return [...planByKey.values()];
}

async function planContacts(context, customerPlans, report) {
  const storedIds = customerPlans
    .filter(plan => !plan.isNew)
    .map(plan => plan.id);
  const storedContacts = await context.db
    .select()
    .from(contacts)
    .where(
      and(
        matchCompany(context, contacts),
        matchIds(contacts.customerId, storedIds),
        isNull(contacts.archivedAt),
      ),
    )
    .orderBy(contacts.id)
    .for('no key update');
  const contactsByCustomerId = groupBy(
    storedContacts,
    ({customerId}) => customerId,
  );

  const contactPlans = [];
  for await (const plan of iterateWithYield(customerPlans)) {
    const customerContacts = contactsByCustomerId.get(plan.id) ?? [];
    contactPlans.push(...planCustomerContacts(plan, customerContacts, report));
  }
  return contactPlans;
}

async function saveReassignments(context, reassignments) {
  for (const [ownerId, group] of groupBy(
    reassignments,
    entry => entry.ownerId,
  )) {
    await reassignCustomers(context, {
      ownerId,
      customerIds: group.map(({id}) => id),
    });
  }
}

async function planOwnersAndContacts(context, plans, report) {
  const reassignments = await planOwners(context, plans, report);
  const contactPlans = await planContacts(context, plans, report);
  return async function saveOwnersAndContacts() {
    await saveReassignments(context, reassignments);
    await saveRecordPlans(
      context,
      contacts,
      contactPlans,
      buildContactSearchKey,
    );
  };
}

function planImport(context, rows, report) {
  const {user} = context;
  return planCounterparties(
    context,
    rows.map(row => completePhones(row, report)),
    report,
    {
      table: customers,
      ownerType: 'customer',
      isWritable: ({ownerId}) =>
        !isLimitedToOwnCustomers(user) || ownerId === user.id,
      planRelated: planOwnersAndContacts,
    },
  );
}

export function importCustomers(context) {
  return runImport(context, {
    layout: customerLayout,
    rowShape: customerRowShape,
    planImport,
  });
}
