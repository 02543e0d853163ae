import fc from 'fast-check';
import {sortBy} from '../../src/utils/collections';
import {addTeardown} from '../teardown';
import {STORE_NAMES} from './SimulatedDevice';
import {ROLES, Simulation, stepsArbitrary} from './Simulation';
import {startRealServer} from './startRealServer';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 8);
const SEEDS = Array.from(
  {length: SEED_COUNT},
  (_, index) => FIRST_SEED + index,
);

let server;

beforeAll(async () => {
  server = await startRealServer();
});

afterAll(() => server?.stopServer());

async function startSimulation() {
  const simulation = new Simulation(
    server.url,
    await server.createSessions(ROLES),
  );
  addTeardown(() => simulation.stopDevices());
  await Promise.all(simulation.devices.map(device => device.sync.syncNow()));
  return simulation;
}

function sortById(records) {
  return sortBy(records, record => record.id);
}

function getCachedRecords({workspace}) {
  return STORE_NAMES.map(name =>
    sortById([...workspace[name].cache.recordById.values()]),
  );
}

function fetchVisibleRecords({reliableClient}) {
  return Promise.all(
    STORE_NAMES.map(async name =>
      sortById((await reliableClient.get(`/${name}`, {limit: 500})).items),
    ),
  );
}

async function restartOffline(device) {
  device.setOnline(false);
  await device.sync.caches.persistCaches();
  device.restartApp();
  await device.sync.restoreState();
}

async function expectAppliedOnceOrShown({manager, devices, acceptedTexts}) {
  const auditedValues = await server.readAuditedValues(manager.user.companyId);
  const appliedTexts = auditedValues.filter(value => /^text \d+$/.test(value));
  const shownTexts = devices
    .flatMap(device => device.sync.queue.changes)
    .flatMap(change => Object.values(change.fields));

  const lostTexts = [...acceptedTexts].filter(
    text => !appliedTexts.includes(text) && !shownTexts.includes(text),
  );
  expect(lostTexts).toEqual([]);
  expect(appliedTexts).toEqual([...new Set(appliedTexts)]);
  expect(shownTexts.filter(text => appliedTexts.includes(text))).toEqual([]);
}

async function expectCacheEqualsServer(device) {
  const visibleRecords = await fetchVisibleRecords(device);
  expect(device.sync.lastError).toBeNull();
  expect(getCachedRecords(device)).toEqual(visibleRecords);
  await restartOffline(device);
  expect(getCachedRecords(device)).toEqual(visibleRecords);
}

test.each(SEEDS)(
  'three devices lose, repeat and miss nothing with seed %i',
  async seed => {
    const [steps] = fc.sample(stepsArbitrary, {
      seed,
      numRuns: 1,
      unbiased: true,
    });
    const simulation = await startSimulation();
    await simulation.addInitialRecords();

    await simulation.runSteps(steps);
    await simulation.settleDevices();

    await expectAppliedOnceOrShown(simulation);
    await Promise.all(simulation.devices.map(expectCacheEqualsServer));
  },
);

test("a reassigned customer's contacts and old touchpoints move between the reps' devices", async () => {
  const simulation = await startSimulation();
  const [oldRep, newRep] = simulation.reps;
  const {customers, contacts, touchpoints} = oldRep.workspace;
  const {id: customerId} = await customers.createRecord({
    name: 'Lakeside Dental',
    type: 'clinic',
  });
  for (const name of ['Wang Fang', 'Li Wei']) {
    await contacts.createRecord({customerId, name});
  }
  for (let day = 10; day < 22; day += 1) {
    await touchpoints.createRecord({
      customerId,
      type: 'call',
      at: `2024-03-${day}T02:00:00.000Z`,
    });
  }
  await simulation.settleDevices();

  await simulation.manager.reliableClient.post('/customers/reassign', {
    opId: 'reassignment',
    customerIds: [customerId],
    ownerId: newRep.user.id,
  });
  await simulation.settleDevices();
  await Promise.all(simulation.reps.map(restartOffline));

  const countRecords = device =>
    getCachedRecords(device).map(records => records.length);
  expect(countRecords(newRep)).toEqual([1, 2, 12]);
  expect(countRecords(oldRep)).toEqual([0, 0, 0]);
});
