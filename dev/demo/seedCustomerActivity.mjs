import {
  CONTACT_ROLES_BY_TYPE,
  OPPORTUNITIES,
  SURNAMES,
  TOUCHPOINTS,
} from './data/customerActivity.mjs';

// Days from today, assigned to the customers in turn; null sets no follow-up.
const FOLLOW_UP_DAYS = [0, null, 3, null, -2, null, 0, 6, null, 16, null];

function getOwner(demo, customer) {
  return demo.reps.find(rep => rep.user.id === customer.ownerId);
}

async function addContacts(demo, customer) {
  const {random} = demo;
  for (const {salutation, ...fields} of CONTACT_ROLES_BY_TYPE[customer.type]) {
    await getOwner(demo, customer).create('/contacts', {
      ...fields,
      customerId: customer.id,
      name: random.getItem(SURNAMES) + salutation,
      phone: `0571-5550${random.getDigits(4)}`,
    });
  }
}

function addTouchpoint(demo, customer, day, followUpDay = null) {
  const {random} = demo;
  const touchpoint = random.getItem(TOUCHPOINTS);
  const position = {
    lat: random.getInteger(301_500, 303_500) / 10_000,
    lng: random.getInteger(1_200_500, 1_203_000) / 10_000,
  };
  demo.setDay(day);
  return getOwner(demo, customer).create('/touchpoints', {
    ...touchpoint,
    ...(touchpoint.type === 'visit' && position),
    customerId: customer.id,
    at: `${demo.getDate(day)}T${random.getInteger(10, 17)}:${random.getInteger(10, 59)}:00+08:00`,
    nextFollowUp: followUpDay === null ? null : demo.getDate(followUpDay),
  });
}

async function addInactiveCustomer(demo) {
  demo.setDay(-150);
  const customer = await demo.sales.create('/customers', {
    name: '嘉兴秀湖康复门诊部',
    type: 'clinic',
    region: '嘉兴',
    stage: 'active',
  });
  await addContacts(demo, customer);
  await addTouchpoint(demo, customer, -94);
}

/** Adds contacts, touchpoints and opportunities to `demo.customers`. */
export async function seedCustomerActivity(demo) {
  const {random, customers} = demo;
  for (const [index, customer] of customers.entries()) {
    await addTouchpoint(demo, customer, random.getInteger(-120, -20));
    await addContacts(demo, customer);
    await addTouchpoint(
      demo,
      customer,
      random.getInteger(-10, -3),
      FOLLOW_UP_DAYS[index % FOLLOW_UP_DAYS.length],
    );
  }
  for (const [index, {day, ...fields}] of OPPORTUNITIES.entries()) {
    const customer = customers[index % customers.length];
    demo.setDay(day ?? random.getInteger(-40, -5));
    await getOwner(demo, customer).create('/opportunities', {
      ...fields,
      customerId: customer.id,
      expectedClose: demo.getDate(day ?? random.getInteger(-8, 50)),
    });
  }
  await addInactiveCustomer(demo);
  demo.setDay(0);
}
