import {screen, waitFor} from '@testing-library/react-native';
import {fillFields, pressControl, renderApp} from '../../../test/renderApp';
import {prepareDevice} from '../../../test/startStores';

let records;
let product;
let ticket;

beforeEach(async () => {
  const {server, deviceServices} = await prepareDevice({role: 'manager'});
  records = server.records;
  product = records.insertRecord('products', {name: 'Locking plate'});
  ticket = records.insertRecord('service-tickets', {issue: 'Torn pouch'});
  await renderApp({server, deviceServices});
  await pressControl('More', 'tab');
  await screen.findByText('Everything is up to date');
});

test('closing a ticket that a colleague changed shows both resolutions', async () => {
  await pressControl('Service tickets');
  await pressControl(/Torn pouch/);
  await pressControl('Close ticket');
  await fillFields({Resolution: 'Replaced'});
  records.updateRecord('service-tickets', ticket.id, {resolution: 'Refunded'});

  await pressControl('Close ticket');

  expect(await screen.findByText('Refunded')).toBeOnTheScreen();
  expect(screen.getByText('Replaced')).toBeOnTheScreen();
});

test('archiving a product that a colleague changed can be applied again', async () => {
  await pressControl('Products');
  await pressControl(/Locking plate/);
  await pressControl('More actions');
  await pressControl('Archive');
  await screen.findByText('Archive Locking plate?');
  records.updateRecord('products', product.id, {spec: '6 holes'});
  await pressControl('Archive');

  await pressControl('Apply mine again');

  await waitFor(() =>
    expect(records.getRecord('products', product.id)).toMatchObject({
      spec: '6 holes',
      archivedAt: expect.any(String),
    }),
  );
});
