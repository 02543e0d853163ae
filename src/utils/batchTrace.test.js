import {listReturnableOrders} from './batchTrace';

const trace = {
  sources: [
    {name: 'Anjie', orders: [{orderId: 'purchase', qty: 10, returnedQty: 0}]},
  ],
  recipients: [
    {
      name: 'Binjiang',
      orders: [
        {orderId: 'returnedSale', qty: 4, returnedQty: 4},
        {orderId: 'openSale', qty: 6, returnedQty: 1},
      ],
    },
  ],
};

function listOrderIds(batch) {
  return listReturnableOrders(batch, trace).map(order => order.id);
}

test('omits an order whose units have all been returned', () => {
  expect(listOrderIds({qtyOnHand: 5})).toEqual(['openSale', 'purchase']);
});

test('omits the purchase of an empty batch', () => {
  expect(listOrderIds({qtyOnHand: 0})).toEqual(['openSale']);
});
