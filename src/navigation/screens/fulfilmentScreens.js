import {StockDocumentScreen} from '../../screens/fulfilment/StockDocumentScreen';
import {ROUTES} from '../routeNames';

export const fulfilmentScreens = [
  {
    name: ROUTES.stockDocument,
    path: 'stock-documents/:id',
    permission: 'orders.read',
    component: StockDocumentScreen,
  },
];
