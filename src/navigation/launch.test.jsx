import {screen, waitFor} from '@testing-library/react-native';
import {fillFields, pressControl, renderApp} from '../../test/renderApp';
import {prepareDevice, startStores} from '../../test/startStores';

const CUSTOMER_NAME = 'Riverside Hospital';

let app;

/** Returns a function that lets the pending and later reads of the customer cache finish. */
function suspendCustomerReads(storage) {
  const {getMany} = storage;
  let resumeReads;
  const resumption = new Promise(resolve => {
    resumeReads = resolve;
  });
  storage.getMany = async keys => {
    if (keys[0].includes('/cache/customers/')) {
      await resumption;
    }
    return getMany(keys);
  };
  return resumeReads;
}

async function launchWithUnreadCache() {
  const {server, deviceServices, workspace} = app;
  workspace.stopSyncing();
  const resumeReads = suspendCustomerReads(deviceServices.storage);
  await renderApp({server, deviceServices});
  return resumeReads;
}

beforeEach(async () => {
  const device = await prepareDevice({role: 'manager'});
  device.server.records.insertRecord('customers', {name: CUSTOMER_NAME});
  app = await startStores(device);
  await waitFor(async () =>
    expect(await device.deviceServices.storage.getAllKeys()).toContainEqual(
      expect.stringMatching(/listPreviews$/),
    ),
  );
});

test('a list shows its first rows before its cache has been read', async () => {
  await launchWithUnreadCache();

  await pressControl('Customers', 'tab');

  expect(await screen.findByText(CUSTOMER_NAME)).toBeOnTheScreen();
});

test('the first rows cannot be exported as the whole list', async () => {
  await launchWithUnreadCache();

  await pressControl('Customers', 'tab');

  expect(await screen.findByRole('button', {name: 'Export'})).toBeDisabled();
});

test('the first rows omit a customer that was reassigned', async () => {
  app.server.records.recordsByResource.delete('customers');
  app.server.scopeVersion += 1;
  await app.workspace.sync.syncNow();
  await launchWithUnreadCache();

  await pressControl('Customers', 'tab');
  await screen.findByRole('button', {name: 'New customer'});

  expect(screen.queryByText(CUSTOMER_NAME)).toBeNull();
});

test('a screen that reads every cache opens once they have been read', async () => {
  const resumeReads = await launchWithUnreadCache();

  await pressControl('Search');
  await screen.findByRole('heading', {name: 'Loading'});
  resumeReads();
  await fillFields({'Name, pinyin, SKU or number': 'riverside'});

  expect(await screen.findByText(CUSTOMER_NAME)).toBeOnTheScreen();
});
