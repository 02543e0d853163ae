import {ReceiveGoodsScreen} from '../../screens/fulfilment/ReceiveGoodsScreen';
import {
  CorrectReceiptScreen,
  ReturnGoodsScreen,
} from '../../screens/fulfilment/ReturnGoodsScreen';
import {ShipGoodsScreen} from '../../screens/fulfilment/ShipGoodsScreen';
import {StockDocumentScreen} from '../../screens/fulfilment/StockDocumentScreen';
import {ROUTES} from '../routeNames';

export const fulfilmentScreens = [
  {
    name: ROUTES.receiveGoods,
    path: 'orders/:id/receive',
    permission: 'stock.write',
    component: ReceiveGoodsScreen,
  },
  {
    name: ROUTES.shipGoods,
    path: 'orders/:id/ship',
    permission: 'stock.write',
    component: ShipGoodsScreen,
  },
  {
    name: ROUTES.returnGoods,
    path: 'orders/:id/return',
    permission: 'stock.write',
    component: ReturnGoodsScreen,
  },
  {
    name: ROUTES.correctReceipt,
    path: 'orders/:id/correct',
    permission: 'stock.write',
    component: CorrectReceiptScreen,
  },
  {
    name: ROUTES.stockDocument,
    path: 'stock-documents/:id',
    permission: 'orders.read',
    component: StockDocumentScreen,
  },
];
