import {BatchDetailScreen} from '../../screens/stock/BatchDetailScreen';
import {ProductStockScreen} from '../../screens/stock/ProductStockScreen';
import {StockListScreen} from '../../screens/stock/StockListScreen';
import {ROUTES} from '../routeNames';

export const stockTab = {
  name: ROUTES.stockList,
  path: 'stock',
  permission: 'stock.write',
  component: StockListScreen,
  labelKey: 'common.tabs.stock',
  icon: 'package-variant-closed',
  selectedIcon: 'package-variant-closed',
};

export const stockScreens = [
  {
    name: ROUTES.productStock,
    path: 'stock/:id',
    permission: 'stock.read',
    component: ProductStockScreen,
  },
  {
    name: ROUTES.batchDetail,
    path: 'batches/:id',
    permission: 'stock.read',
    component: BatchDetailScreen,
  },
];
