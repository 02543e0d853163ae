import {screen} from '@testing-library/react-native';
import {fillFields, pressControl, renderApp} from '../../../test/renderApp';

async function searchFor(searchText) {
  await pressControl('Search');
  await fillFields({'Name, pinyin, SKU or number': searchText});
}

test('finds an order that only the server has', async () => {
  const {server} = await renderApp({role: 'manager'});
  server.handleRoute('GET /orders', ({query}) => ({
    ...server.records.getPage('orders', {}),
    ...(query.q ? {} : {items: []}),
    scopeVersion: 1,
  }));
  server.records.insertRecord('orders', {
    orderNo: 'SO-2024-0007',
    searchKey: 'so-2024-0007',
  });

  await searchFor('2024-0007');

  expect(await screen.findByText(/SO-2024-0007/)).toBeOnTheScreen();
});

test('says that older records may be missing while the server is unreachable', async () => {
  const {server} = await renderApp({role: 'manager'});
  server.isReachable = false;

  await searchFor('mask');

  expect(
    await screen.findByText(/older records may be missing/),
  ).toBeOnTheScreen();
});

test('offers only the kinds of record that the role may read', async () => {
  await renderApp({role: 'service'});

  await pressControl('Search');

  expect(
    await screen.findByText('Customers · Products · Batches'),
  ).toBeOnTheScreen();
});
