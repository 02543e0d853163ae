import {screen} from '@testing-library/react-native';
import {pressControl, renderApp} from '../../../test/renderApp';
import {prepareDevice} from '../../../test/startStores';

async function openForm(getPosition, customerFields) {
  const {server, deviceServices, user} = await prepareDevice({role: 'sales'});
  server.records.insertRecord('customers', {
    name: 'Xihu Clinic',
    ownerId: user.id,
    ...customerFields,
  });
  await renderApp({
    server,
    deviceServices: {...deviceServices, location: {getPosition}},
  });
  await pressControl('Customers', 'tab');
  await pressControl(/Xihu Clinic/);
  await pressControl('Log touchpoint');
  return server;
}

async function saveTouchpoint(server) {
  await pressControl('Save touchpoint');
  await screen.findByText('Saved');
  return server.getRequests('POST /touchpoints')[0].body;
}

const getKnownPosition = async () => ({status: 'ok', lat: 30.2, lng: 120.2});

test('saves a visit while the position is still pending', async () => {
  const server = await openForm(() => new Promise(() => {}));

  const body = await saveTouchpoint(server);

  expect(body).not.toHaveProperty('lat');
});

test('reads the position again after a timeout', async () => {
  const getPosition = jest
    .fn(getKnownPosition)
    .mockResolvedValueOnce({status: 'timeout'});
  await openForm(getPosition);

  await pressControl('Retry');

  expect(await screen.findByText('30.2000, 120.2000')).toBeOnTheScreen();
});

test('sends no position once the type changes to a call', async () => {
  const server = await openForm(getKnownPosition);
  await screen.findByText('30.2000, 120.2000');

  await pressControl('Call', 'tab');

  expect(await saveTouchpoint(server)).not.toHaveProperty('lat');
});

test('keeps a follow-up date that is still ahead', async () => {
  const server = await openForm(getKnownPosition, {
    lastTouchpointAt: '2020-01-01T00:00:00.000Z',
    lastTouchpointType: 'call',
    nextFollowUp: '2099-03-18',
  });

  const body = await saveTouchpoint(server);

  expect(body.nextFollowUp).toBe('2099-03-18');
});
