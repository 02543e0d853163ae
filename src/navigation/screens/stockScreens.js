import {CountDetailScreen} from '../../screens/counts/CountDetailScreen';
import {CountReviewScreen} from '../../screens/counts/CountReviewScreen';
import {StockCountScreen} from '../../screens/counts/StockCountScreen';
import {BatchDetailScreen} from '../../screens/stock/BatchDetailScreen';
import {ProductStockScreen} from '../../screens/stock/ProductStockScreen';
import {ScanBatchScreen} from '../../screens/stock/ScanBatchScreen';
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
    storeNames: ['products'],
  },
  {
    name: ROUTES.batchDetail,
    path: 'batches/:id',
    section: 'stock',
    permission: 'batches.read',
    component: BatchDetailScreen,
  },
  {
    name: ROUTES.scanBatch,
    path: 'scan',
    section: 'stock',
    permission: 'batches.read',
    component: ScanBatchScreen,
  },
  {
    name: ROUTES.stockCount,
    path: 'stock-count',
    section: 'stock',
    permission: 'stock.write',
    component: StockCountScreen,
  },
  {
    name: ROUTES.stockCountReview,
    path: 'stock-count/review',
    section: 'stock',
    permission: 'stock.write',
    component: CountReviewScreen,
  },
  {
    name: ROUTES.stockCountDetail,
    path: 'stock-counts/:id',
    section: 'stock',
    permission: 'stock.read',
    component: CountDetailScreen,
  },
];
