import {
  correctionBody,
  receiveBody,
  returnableBatchesResponse,
  returnBody,
  shipBody,
  shipmentProposalResponse,
} from '../schemas/fulfilment.js';
import {orderResponse} from '../schemas/orders.js';
import {proposeShipment} from '../services/fulfilment/proposeShipment.js';
import {receiveOrder} from '../services/fulfilment/receiveOrder.js';
import {renderDeliveryNote} from '../services/fulfilment/renderDeliveryNote.js';
import {
  correctReceipt,
  returnGoods,
} from '../services/fulfilment/returnGoods.js';
import {listReturnableBatches} from '../services/fulfilment/returnQueries.js';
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
  {
    method: 'get',
    path: '/stock-documents/:id/delivery-note',
    summary: 'Get the delivery note of a shipment',
    permission: 'orders.read',
    fileType: 'application/pdf',
    handler: renderDeliveryNote,
  },
  {
    method: 'get',
    path: '/orders/:id/returnable-batches',
    summary: 'List the batches that moved on an order',
    permission: 'stock.write',
    response: returnableBatchesResponse,
    handler: listReturnableBatches,
  },
  {
    method: 'post',
    path: '/orders/:id/return',
    summary: 'Return goods from a customer or to a supplier',
    permission: 'stock.write',
    body: returnBody,
    response: orderResponse,
    handler: returnGoods,
  },
  {
    method: 'post',
    path: '/orders/:id/correct',
    summary: 'Correct an overstated receipt',
    permission: 'stock.write',
    body: correctionBody,
    response: orderResponse,
    handler: correctReceipt,
  },
];
