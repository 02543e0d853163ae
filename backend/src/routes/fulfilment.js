import {
  receiveBody,
  shipBody,
  shipmentProposalResponse,
} from '../schemas/fulfilment.js';
import {orderResponse} from '../schemas/orders.js';
import {proposeShipment} from '../services/fulfilment/proposeShipment.js';
import {receiveOrder} from '../services/fulfilment/receiveOrder.js';
import {shipOrder} from '../services/fulfilment/shipOrder.js';

export const fulfilmentRoutes = [
  {
    method: 'post',
    path: '/orders/:id/receive',
    summary: 'Receive goods on a purchase order',
    permission: 'stock.write',
    body: receiveBody,
    response: orderResponse,
    handler: receiveOrder,
  },
  {
    method: 'get',
    path: '/orders/:id/shipment-proposal',
    summary: 'Propose batches, earliest expiry first',
    permission: 'stock.write',
    response: shipmentProposalResponse,
    handler: proposeShipment,
  },
  {
    method: 'post',
    path: '/orders/:id/ship',
    summary: 'Ship goods on a sales order',
    permission: 'stock.write',
    body: shipBody,
    response: orderResponse,
    handler: shipOrder,
  },
];
