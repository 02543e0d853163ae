import {screen} from '@testing-library/react-native';
import {pressControl, renderApp} from '../../../test/renderApp';
import {prepareDevice} from '../../../test/startStores';

async function openOpportunity() {
  const {server, deviceServices} = await prepareDevice({role: 'sales'});
  const customer = server.records.insertRecord('customers', {
    name: 'Xihu Clinic',
  });
  server.records.insertRecord('opportunities', {
    customerId: customer.id,
    title: 'Trauma plates',
    stage: 'lead',
  });
  await renderApp({server, deviceServices});
  await pressControl('Customers', 'tab');
  await pressControl('Pipeline');
  await pressControl(/Trauma plates/);
}

test('editing the stage moves the card to that column', async () => {
  await openOpportunity();

  await pressControl('Quoted', 'checkbox');
  await pressControl('Save opportunity');

  expect(
    await screen.findByRole('heading', {name: 'Quoted 1'}),
  ).toBeOnTheScreen();
});

test('editing the stage to Lost requires a reason', async () => {
  await openOpportunity();

  await pressControl('Lost', 'checkbox');
  await pressControl('Save opportunity');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('editing the stage to Won offers an order', async () => {
  await openOpportunity();

  await pressControl('Won', 'checkbox');
  await pressControl('Save opportunity');

  expect(
    await screen.findByText(/Create the sales order for Xihu Clinic/),
  ).toBeOnTheScreen();
});
